import { Touchable } from '@components/Buttons/Touchable'
import { Badge } from '@components/States/Badge'
import { SPACING } from '@constants/theme'
import { isFarFromNormalPool, isReadingStale } from '@domain/entities/LakeLevel'
import { formatLevelHeadline } from '@domain/formatting/formatLevel'
import { useNow } from '@hooks/useNow'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useLakeLevels } from './useLakeLevels'

type LevelBadgeProps = { lakeId: string }

/** A badge has no room for a reading's age, so it withholds a stale figure. */
export function LevelBadge({ lakeId }: LevelBadgeProps): ReactNode {
  const now = useNow()
  const reading = useLakeLevels(lakeId).data?.latest

  if (!reading) {
    return null
  }

  const { figure, suffix } = formatLevelHeadline(reading)
  const isStale = isReadingStale(reading, now)
  const label = isStale ? 'Level outdated' : `${figure} ${suffix}`

  return (
    <Touchable aria-label={`${label}. Open the lake`} onPress={() => router.navigate('/lake')} style={styles.button}>
      <Badge label={label} tone={isStale || isFarFromNormalPool(reading) ? 'warning' : 'info'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingRight: SPACING.sm }
})
