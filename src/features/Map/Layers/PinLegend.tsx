import { AppText } from '@components/AppText'
import { Artwork } from '@components/Artwork'
import { HazardIcon } from '@components/HazardIcon'
import { Row } from '@components/Layout/Row'
import { MARINA_PIN_PATHS, MARINA_VIEW_BOX_SIZE } from '@constants/marinaGlyph'
import { SPACING } from '@constants/theme'
import { HAZARD_TYPES, type HazardAppearance, type HazardType } from '@domain/entities/Hazard'
import { HAZARD_TYPE_NAMES, UPLOAD_STATE_LABELS } from '@domain/formatting/formatHazard'
import { useIsLargeText } from '@hooks/useIsLargeText'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const LEGEND_ENTRIES: { appearance?: HazardAppearance; label: string; type: HazardType }[] = [
  ...HAZARD_TYPES.map(type => ({ label: HAZARD_TYPE_NAMES[type], type })),
  { appearance: 'gone', label: 'Marked gone', type: 'stump' },
  { appearance: 'pending', label: UPLOAD_STATE_LABELS.pending, type: 'rock' }
]

export function PinLegend(): ReactNode {
  const entryStyle = [styles.entry, useIsLargeText() && styles.fullWidth]

  return (
    <View style={styles.grid}>
      {LEGEND_ENTRIES.map(({ appearance, label, type }) => (
        <Row key={label} leading={<HazardIcon appearance={appearance} size={32} type={type} />} style={entryStyle}>
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
      <Row
        leading={<Artwork paths={MARINA_PIN_PATHS} size={32} viewBoxSize={MARINA_VIEW_BOX_SIZE} />}
        style={entryStyle}
      >
        <AppText variant="caption">Marina</AppText>
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.sm, width: '50%' },
  fullWidth: { width: '100%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm }
})
