import { AppText } from '@components/AppText'
import type { ColorName } from '@constants/theme'
import { MAX_FISHING_SCORE } from '@domain/entities/Fishing'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle, Svg } from 'react-native-svg'

const RING_SIZE = 76
const STROKE_WIDTH = 8
const CENTER = RING_SIZE / 2
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, fill: 'none', r: CENTER - STROKE_WIDTH / 2, strokeWidth: STROKE_WIDTH }
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r

type ScoreRingProps = { color: ColorName; score: number }

export function ScoreRing({ color, score }: ScoreRingProps): ReactNode {
  const { colors } = useTheme()

  return (
    <View style={styles.ring}>
      <Svg height={RING_SIZE} style={StyleSheet.absoluteFill} width={RING_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {score > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeDasharray={[(CIRCUMFERENCE * score) / MAX_FISHING_SCORE, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <AppText maxFontSizeMultiplier={1.1} variant="figureLarge">
        {score}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', height: RING_SIZE, justifyContent: 'center', width: RING_SIZE }
})
