import { AppText } from '@components/AppText'
import { Divider } from '@components/Lists/Divider'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import { DepthChartSection } from '@features/DepthChart/DepthChartSection'
import { ZonesToggle } from '@features/Zones/ZonesToggle'
import { useChosenLake } from '@hooks/useChosenLake'
import type { ReactNode } from 'react'
import { BaseMapPicker } from './BaseMapPicker'
import { PinLegend } from './PinLegend'

type LayersSheetProps = { onClose: () => void }

export function LayersSheet({ onClose }: LayersSheetProps): ReactNode {
  const lake = useChosenLake()

  return (
    <ModalSheet onClose={onClose} title="Map layers">
      <AppText color="textMuted" variant="caption">
        Not for navigation. Check official charts.{lake?.source && ` Shoreline: ${lake.source}.`}
      </AppText>
      <BaseMapPicker />
      {lake?.supported && (
        <>
          <Divider />
          <DepthChartSection lake={lake} />
          <ZonesToggle lake={lake} onOpenPaywall={onClose} />
        </>
      )}
      <Divider />
      <AppText color="textMuted" role="heading" variant="captionStrong">
        Pins
      </AppText>
      <PinLegend />
    </ModalSheet>
  )
}
