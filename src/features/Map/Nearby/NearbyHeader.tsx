import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { SPACING } from '@constants/theme'
import { NEARBY_RADIUS_METERS } from '@domain/entities/HazardIndex'
import { MAX_PRECISE_FIX_ERROR_METERS, type LocationFix } from '@domain/entities/LocationFix'
import type { DistanceUnit } from '@domain/entities/Settings'
import { formatDistance } from '@domain/formatting/formatDistance'
import { useNow } from '@hooks/useNow'
import { useSetting } from '@hooks/useSetting'
import { formatAge } from '@utils/formatAge'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { NearbyOrigin } from '../hooks/useNearbyOrigin'

type NearbyHeaderProps = {
  hazardCount: number
  isExpanded: boolean
  onPress: () => void
  origin: NearbyOrigin | null
}

export function NearbyHeader({ hazardCount, isExpanded, onPress, origin }: NearbyHeaderProps): ReactNode {
  const distanceUnit = useSetting('distanceUnit')
  const now = useNow()
  const fixWarning = origin?.kind === 'user' && getFixWarning(origin, now, distanceUnit)

  return (
    <Touchable aria-expanded={isExpanded} hitSlop={{ top: SPACING.lg }} onPress={onPress} style={styles.header}>
      <View style={styles.titleRow}>
        <AppText variant="heading">{origin?.kind === 'lake' ? 'Lake hazards' : 'Hazards near you'}</AppText>
        {hazardCount > 0 && (
          <AppText color="textMuted" isCompact variant="caption">
            {hazardCount.toLocaleString('en-US')} within {formatDistance(NEARBY_RADIUS_METERS, distanceUnit)}
          </AppText>
        )}
      </View>
      {origin?.kind === 'lake' && (
        <AppText color="textMuted" isCompact numberOfLines={1} variant="caption">
          From the middle of {origin.lake.name}
        </AppText>
      )}
      {fixWarning && (
        <AppText color="caution" isCompact variant="captionStrong">
          {fixWarning}
        </AppText>
      )}
    </Touchable>
  )
}

function getFixWarning(
  { fix, isStale }: { fix: LocationFix; isStale: boolean },
  now: Date,
  distanceUnit: DistanceUnit
): string | null {
  if (isStale) {
    return `GPS signal lost · last position ${formatAge(fix.timestampMs, now)}`
  }
  if (fix.accuracyMeters !== null && fix.accuracyMeters > MAX_PRECISE_FIX_ERROR_METERS) {
    return `Weak GPS · distances can be off by ${formatDistance(fix.accuracyMeters, distanceUnit)}`
  }

  return null
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  titleRow: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between'
  }
})
