import type { MapPolyline } from '@/types/map'
import type { ColorName, Theme } from '@constants/theme'
import type { ContourLine } from '@domain/entities/DepthLayer'

type ContourStyle = { color: ColorName; label: string; maxDepthFt: number; width: number }

const DEEP_STYLE: ContourStyle = { color: 'mapShoreline', label: '15+ ft', maxDepthFt: Infinity, width: 1 }

/** A polyline has no label, so its width and color give its depth. Shallowest first. */
export const CONTOUR_STYLES: ContourStyle[] = [
  { color: 'caution', label: '3–5', maxDepthFt: 5, width: 2.5 },
  { color: 'primary', label: '10', maxDepthFt: 10, width: 2 },
  DEEP_STYLE
]

export function buildContourPolyline({ depthFt, id, positions }: ContourLine, { colors }: Theme): MapPolyline {
  const { color, width } = CONTOUR_STYLES.find(({ maxDepthFt }) => depthFt <= maxDepthFt) ?? DEEP_STYLE

  return { color: colors[color], id, positions, width }
}
