import { AppText } from '@components/AppText'
import { SPACING } from '@constants/theme'
import { getBearingDegrees, getDistanceMeters, type Position } from '@domain/entities/Position'
import { formatDistance } from '@domain/formatting/formatDistance'
import { formatOffset, MIN_BEARING_DISTANCE_METERS } from '@domain/formatting/formatPosition'
import { useSetting } from '@hooks/useSetting'
import { useTheme } from '@hooks/useTheme'
import Navigation2 from 'lucide-react-native/icons/navigation-2'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type DistanceLabelProps = { from: Position; to: Position }

export function DistanceLabel({ from, to }: DistanceLabelProps): ReactNode {
  const { colors } = useTheme()
  const distanceUnit = useSetting('distanceUnit')
  const distanceMeters = getDistanceMeters(from, to)

  return (
    <View style={styles.container}>
      {distanceMeters >= MIN_BEARING_DISTANCE_METERS && (
        <View style={{ transform: [{ rotate: `${Math.round(getBearingDegrees(from, to))}deg` }] }}>
          <Navigation2 color={colors.textMuted} size={18} />
        </View>
      )}
      <AppText aria-label={formatOffset(from, to, distanceUnit)} style={styles.distance} variant="figure">
        {formatDistance(distanceMeters, distanceUnit)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  distance: { minWidth: 58, textAlign: 'right' }
})
