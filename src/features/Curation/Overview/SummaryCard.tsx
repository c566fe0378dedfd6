import { AppText } from '@components/AppText'
import { Card } from '@components/Layout/Card'
import { Badge } from '@components/States/Badge'
import { SPACING } from '@constants/theme'
import { getCurationChecklist } from '@domain/curation/LakeCuration'
import { buildZonePolygon } from '@features/Zones/buildZonePolygon'
import { useTheme } from '@hooks/useTheme'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CurationMap } from '../Map/CurationMap'
import { useCuratedLake } from '../useCuratedLake'

const MAP_HEIGHT = 150

const CHECKLIST_ITEMS = [
  { key: 'normalPool', label: 'normal pool' },
  { key: 'depthChart', label: 'depth chart' },
  { key: 'level', label: 'level' },
  { key: 'fish', label: 'fish' },
  { key: 'tips', label: 'approaches and baits' },
  { key: 'clarity', label: 'clarity' },
  { key: 'zones', label: 'zones' },
  { key: 'marinas', label: 'marinas' }
] as const

export function SummaryCard(): ReactNode {
  const { colors } = useTheme()
  const { curation } = useCuratedLake()
  const checklist = getCurationChecklist(curation)
  const missingLabels = CHECKLIST_ITEMS.filter(({ key }) => !checklist[key]).map(({ label }) => label)
  const completeCount = CHECKLIST_ITEMS.length - missingLabels.length

  return (
    <Card>
      <View style={styles.map}>
        <CurationMap
          height={MAP_HEIGHT}
          isInteractive={false}
          markers={[]}
          polygons={curation.zones.map(zone => buildZonePolygon(zone, colors.mapZone))}
          testID="overview-map"
        />
      </View>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText role="heading" variant="heading">
            {curation.name}
          </AppText>
          <AppText color="textMuted" variant="caption">
            {curation.region}
          </AppText>
        </View>
        {curation.supported ? (
          <Badge icon={BadgeCheck} label="Supported" tone="success" />
        ) : (
          <Badge label="Not supported" tone="neutral" />
        )}
      </View>
      <View aria-hidden style={styles.progressBar}>
        {CHECKLIST_ITEMS.map(({ key }, index) => (
          <View
            key={key}
            style={[styles.segment, { backgroundColor: index < completeCount ? colors.primary : colors.border }]}
          />
        ))}
      </View>
      <AppText color="textMuted" variant="caption">
        <AppText variant="captionStrong">
          {completeCount} of {CHECKLIST_ITEMS.length} set.
        </AppText>{' '}
        {missingLabels.length > 0 ? `Missing: ${missingLabels.join(', ')}.` : 'Nothing is missing.'}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, marginHorizontal: -SPACING.lg, marginTop: -SPACING.lg },
  progressBar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { borderRadius: 3, flex: 1, height: 6 },
  title: { flexGrow: 1, maxWidth: '100%' },
  titleRow: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm }
})
