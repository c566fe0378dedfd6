import { RADIUS, SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View, type DimensionValue } from 'react-native'
import { Card } from '../Layout/Card'

type CardSkeletonProps = { bodyHeights: number[] }

/** One card with a title and a body for each of `bodyHeights`. */
export function CardSkeleton({ bodyHeights }: CardSkeletonProps): ReactNode {
  return (
    <View accessible aria-label="Loading" role="progressbar" style={styles.list}>
      {bodyHeights.map((height, index) => (
        <Card key={index}>
          <SkeletonBlock height={20} width="45%" />
          <SkeletonBlock height={12} width="70%" />
          <SkeletonBlock height={height} width="100%" />
        </Card>
      ))}
    </View>
  )
}

type SkeletonBlockProps = { height: number; width: DimensionValue }

export function SkeletonBlock({ height, width }: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme()

  return <View style={[styles.block, { backgroundColor: colors.border, height, width }]} />
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.control, opacity: 0.7 },
  list: { gap: SPACING.md }
})
