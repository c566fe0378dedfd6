import { PIN_RIM_COLOR } from '@constants/hazardGlyphs'
import { FONT_FAMILY } from '@constants/theme'
import type { Track } from '@domain/underway/Track'
import { getHalfWidthMeters } from '@domain/underway/WarningZone'
import { useTheme } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg'

const ARROW_PATH = 'M0-19 15 17 0 9-15 17z'
const DOT_RADIUS = 10
const RIM_PROPS = { stroke: PIN_RIM_COLOR, strokeLinejoin: 'round', strokeWidth: 3 } as const

type BoatOverlayProps = {
  metersPerPoint: number
  /** Null without a signal, when only the last known position is drawn. */
  track: Track | null
  x: number
  y: number
}

/** The boat and its warning zone, to scale. They stay still on the screen while the map moves under them. */
export function BoatOverlay({ metersPerPoint, track, x, y }: BoatOverlayProps): ReactNode {
  const { colors } = useTheme()

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg height="100%" width="100%">
        <G transform={`translate(${x} ${y})`}>
          {track?.course ? (
            <>
              <Corridor metersPerPoint={metersPerPoint} track={track} />
              <Path d={ARROW_PATH} fill={colors.boat} {...RIM_PROPS} />
            </>
          ) : (
            <>
              {track && <RangeRing metersPerPoint={metersPerPoint} track={track} />}
              <Circle fill={track ? colors.boat : colors.textMuted} r={DOT_RADIUS} {...RIM_PROPS} />
            </>
          )}
        </G>
      </Svg>
    </View>
  )
}

type ZoneShapeProps = { metersPerPoint: number; track: Track }

function Corridor({ metersPerPoint, track: { zone } }: ZoneShapeProps): ReactNode {
  const { colors } = useTheme()
  const length = zone.rangeMeters / metersPerPoint
  const nearX = getHalfWidthMeters(zone, 0) / metersPerPoint
  const farX = getHalfWidthMeters(zone, zone.rangeMeters) / metersPerPoint

  return (
    <>
      <Defs>
        <LinearGradient id="corridor" x1="0" x2="0" y1="1" y2="0">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.34} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.06} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M${-nearX} 0L${-farX} ${-length}H${farX}L${nearX} 0A${nearX} ${DOT_RADIUS} 0 0 1 ${-nearX} 0z`}
        fill="url(#corridor)"
      />
    </>
  )
}

/** Marks north, because a warning without a course gives a compass point. */
function RangeRing({ metersPerPoint, track: { headingDegrees, zone } }: ZoneShapeProps): ReactNode {
  const { colors } = useTheme()
  const radius = zone.rangeMeters / metersPerPoint

  return (
    <>
      <Circle
        fill={colors.primary}
        fillOpacity={0.14}
        r={radius}
        stroke={colors.primary}
        strokeOpacity={0.6}
        strokeWidth={1.5}
      />
      <G transform={`rotate(${-headingDegrees}) translate(0 ${-radius}) rotate(${headingDegrees})`}>
        <Circle fill={colors.primary} r={DOT_RADIUS} />
        <Text fill={colors.onPrimary} fontFamily={FONT_FAMILY.bold} fontSize={13} textAnchor="middle" y={4.5}>
          N
        </Text>
      </G>
    </>
  )
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' }
})
