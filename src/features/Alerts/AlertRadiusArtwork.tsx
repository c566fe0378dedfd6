import { HazardIcon } from '@components/HazardIcon'
import { LIGHT_THEME, RADIUS } from '@constants/theme'
import type { HazardType } from '@domain/entities/Hazard'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle, Path, Svg } from 'react-native-svg'

// Wider than any phone, and clipped at both sides.
const WIDTH = 480
const HEIGHT = 148
const CENTER = { cx: WIDTH / 2, cy: HEIGHT / 2 }
const PIN_SIZE = 34
const WATER_PATH =
  'M-4 62C40 44 70 70 104 52S128 6 172 8s44 -22 84 -14 40 34 78 30 44 -18 76 -4 44 26 74 20V104c-36 -10 -58 10 -88 4s-44 -8 -62 14 -40 36 -84 30 -52 -22 -84 -24 -36 -26 -68 -24S36 124 -4 112Z'
const PINS: { left: number; top: number; type: HazardType }[] = [
  { left: 250, top: 28, type: 'rock' },
  { left: 192, top: 78, type: 'stump' }
]

/** A boat on a lake, with the circle inside which a report sends an alert. */
export function AlertRadiusArtwork(): ReactNode {
  const { colors } = useTheme()

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.mapLand }]}>
      <View style={styles.canvas}>
        <Svg height={HEIGHT} width={WIDTH}>
          <Path d={WATER_PATH} fill={colors.mapWater} stroke={colors.mapShoreline} />
          <Circle
            {...CENTER}
            fill={colors.primary}
            fillOpacity={0.12}
            r={62}
            stroke={colors.primary}
            strokeDasharray="5 5"
            strokeWidth={1.5}
          />
          <Circle {...CENTER} fill={colors.boat} r={8} stroke={LIGHT_THEME.colors.surface} strokeWidth={3} />
        </Svg>
        {PINS.map(({ type, ...offsets }) => (
          <View key={type} style={[styles.pin, offsets]}>
            <HazardIcon size={PIN_SIZE} type={type} />
          </View>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  canvas: { height: HEIGHT, width: WIDTH },
  frame: { alignItems: 'center', borderRadius: RADIUS.control, overflow: 'hidden' },
  pin: { position: 'absolute' }
})
