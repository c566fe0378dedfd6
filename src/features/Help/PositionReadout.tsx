import { AppText } from '@components/AppText'
import { FactRow } from '@components/Lists/FactRow'
import { RADIUS, SPACING } from '@constants/theme'
import type { Lake } from '@domain/entities/Lake'
import { isFixRecent, isFixReliable, type LocationFix } from '@domain/entities/LocationFix'
import { sortMarinasByDistance } from '@domain/entities/Marina'
import type { Position } from '@domain/entities/Position'
import { formatFixAccuracy, formatFixAge, formatFixLabel } from '@domain/formatting/formatFix'
import { formatDecimalPosition, formatOffset, formatPosition } from '@domain/formatting/formatPosition'
import { useMarinas } from '@features/Marinas/useMarinas'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useNow } from '@hooks/useNow'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import Anchor from 'lucide-react-native/icons/anchor'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const CLOCK_INTERVAL_MS = 1000

type PositionReadoutProps = { fix: LocationFix; lake: Lake | undefined }

export function PositionReadout({ fix, lake }: PositionReadoutProps): ReactNode {
  const { colors } = useTheme()
  const distanceUnit = useSetting('distanceUnit')
  const isNarrow = useIsNarrowWindow()
  const now = useNow(CLOCK_INTERVAL_MS)
  const isReliable = isFixReliable(fix, now)
  const labelColor = isReliable ? 'textMuted' : 'warning'

  return (
    <View>
      <View accessible style={[styles.position, { backgroundColor: isReliable ? colors.canvas : colors.warningTint }]}>
        <AppText color={labelColor} isCompact variant="captionStrong">
          Your {formatFixLabel(fix, now)}
          {!isFixRecent(fix, now) && ` · ${formatFixAge(fix, now)}`}
        </AppText>
        <AppText selectable style={isNarrow && styles.narrowFigure} variant="figureHero">
          {formatPosition(fix.position, '\n')}
        </AppText>
        <AppText color={labelColor} isCompact selectable variant="caption">
          {formatDecimalPosition(fix.position)} · {formatFixAccuracy(fix, distanceUnit)}
        </AppText>
      </View>
      <FactRow caption={lake?.region} icon={Waves} text={lake?.name ?? 'No lake saved for this position'} />
      {lake && <NearestMarinaRow lakeId={lake.id} position={fix.position} />}
    </View>
  )
}

type NearestMarinaRowProps = { lakeId: string; position: Position }

function NearestMarinaRow({ lakeId, position }: NearestMarinaRowProps): ReactNode {
  const distanceUnit = useSetting('distanceUnit')
  const { marinas } = useMarinas(lakeId)
  const [marina] = sortMarinasByDistance(marinas ?? [], position)
  const missingText = marinas ? 'No marinas listed on this lake' : 'Marinas aren’t saved on your phone yet'

  return (
    <FactRow
      caption={marina && 'Nearest marina'}
      icon={Anchor}
      text={marina?.name ?? missingText}
      trailing={marina && <AppText variant="figure">{formatOffset(position, marina, distanceUnit)}</AppText>}
    />
  )
}

const styles = StyleSheet.create({
  narrowFigure: { fontSize: 36, lineHeight: 42 },
  position: {
    borderRadius: RADIUS.card,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  }
})
