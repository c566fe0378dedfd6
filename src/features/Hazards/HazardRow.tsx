import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { HazardIcon } from '@components/HazardIcon'
import { Row } from '@components/Layout/Row'
import { UPLOAD_STATE_COLORS } from '@components/States/tones'
import { SPACING } from '@constants/theme'
import { getHazardAppearance, type LocalHazard } from '@domain/entities/Hazard'
import type { Position } from '@domain/entities/Position'
import { formatHazardSummary, HAZARD_TYPE_NAMES } from '@domain/formatting/formatHazard'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { DistanceLabel } from './DistanceLabel'

type HazardRowProps = {
  hazard: LocalHazard
  lakeName?: string
  now: Date
  /** Called before the row opens Hazard Detail. */
  onOpen?: () => void
  /** The position from which the row shows the hazard's distance and bearing. */
  origin?: Position
  trailing?: ReactNode
}

export function HazardRow({ hazard, lakeName, now, onOpen, origin, trailing }: HazardRowProps): ReactNode {
  const isLargeText = useIsLargeText()
  const isNarrow = useIsNarrowWindow()
  const distanceLabel = origin && <DistanceLabel from={origin} to={hazard} />
  // A column for the distance would wrap the summary.
  const isDistanceInTitle = isNarrow || isLargeText

  function openDetail(): void {
    onOpen?.()
    router.navigate(`/hazards/${hazard.id}`)
  }

  return (
    <Touchable onPress={openDetail}>
      <Row
        leading={<HazardIcon appearance={getHazardAppearance(hazard)} size={42} type={hazard.type} />}
        style={styles.row}
        trailing={trailing ?? (!isDistanceInTitle && distanceLabel)}
      >
        <Row trailing={isDistanceInTitle && distanceLabel}>
          <AppText color={hazard.status === 'active' ? 'text' : 'textMuted'} variant="bodyStrong">
            {HAZARD_TYPE_NAMES[hazard.type]}
            {lakeName && ` · ${lakeName}`}
          </AppText>
        </Row>
        <AppText
          color={hazard.uploadState ? UPLOAD_STATE_COLORS[hazard.uploadState] : 'textMuted'}
          numberOfLines={2}
          variant="caption"
        >
          {formatHazardSummary(hazard, now)}
        </AppText>
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: SPACING.sm }
})
