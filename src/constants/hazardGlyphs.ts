// The PNG files in assets/markers are rendered from this file: run `npm run generate:assets` after a change.
import type { SvgPath } from '@/types/artwork'
import type { HazardAppearance, HazardType } from '@domain/entities/Hazard'
import { LIGHT_THEME } from './theme'

/** `shape` is filled and `lines` is stroked in `glyphColor`; `cutouts` is stroked over them in `pinColor`. */
type HazardGlyph = { cutouts?: string; glyphColor: string; lines?: string; pinColor: string; shape: string }

export const HAZARD_VIEW_BOX_SIZE = 48

export const PIN_RIM_COLOR = '#FFFFFF'

const HAZARD_GLYPHS: Record<HazardType, HazardGlyph> = {
  debris: {
    cutouts: 'M31.35 18a.5 1.9-20 0 1 1.3 3.6.5 1.9-20 0 1-1.3-3.6zM17 24l4-1.5M22.6 24.4l4.2-1.55',
    glyphColor: '#FFFFFF',
    lines: 'M18 32.4q2.1-2.2 4.2 0t4.2 0 4.2 0',
    pinColor: '#7443BE',
    shape:
      'M13.9 22.2l6.2-2.3-1.3-4.3a1.6 1.6 0 0 1 3-1.1l2.1 4 6.8-2.5a2.3 3.83-20 0 1 2.6 7.2l-16.8 6.2a2.3 3.83-20 0 1-2.6-7.2z'
  },
  other: {
    glyphColor: '#FFFFFF',
    pinColor: '#34495E',
    shape: 'M21.5 15.6a2.5 2.5 0 0 1 5 0l-.7 10.2a1.8 1.8 0 0 1-3.6 0zM24 29.9a2.5 2.5 0 0 1 0 5 2.5 2.5 0 0 1 0-5z'
  },
  rock: {
    cutouts: 'M22.6 14.6l1.7 7.6 4.3 9.4M24.3 22.2l-8.9 2.9',
    glyphColor: '#FFFFFF',
    pinColor: '#C92A2A',
    shape: 'M14 31q-1.2 0-.9-1.1l2.7-8.9 5.5-6.3q.5-.6 1.3-.3l6.6 2.7 3.4 5.4 2.3 7.4q.3 1.1-.9 1.1z'
  },
  shallow: {
    glyphColor: LIGHT_THEME.colors.text,
    lines: 'M15 18.4q1.8-2.2 3.6 0t3.6 0 3.6 0 3.6 0 3.6 0',
    pinColor: '#F5B014',
    shape: 'M14.6 32a.8.8 0 0 1-.2-1.6c5-1.2 5.8-7.4 9.6-7.4s4.6 6.2 9.6 7.4a.8.8 0 0 1-.2 1.6z'
  },
  stump: {
    cutouts: 'M20.4 16.6a3.6 .6 0 0 1 7.2 0 3.6 .6 0 0 1-7.2 0zM21.6 22v3.2M26.3 23.2v4',
    glyphColor: '#FFFFFF',
    pinColor: '#8F531B',
    shape:
      'M17.6 16.6a6.4 3 0 0 1 12.8 0v7.9q0 3.8 3.3 6.2c.7.5.4 1.3-.4 1.3h-3.5l-2.7-1.4-2.4 2.5q-.7.6-1.4 0l-2.4-2.5-2.7 1.4h-3.5c-.8 0-1.1-.8-.4-1.3q3.3-2.4 3.3-6.2z'
  }
}

const UNTYPED_GLYPH: HazardGlyph = {
  glyphColor: LIGHT_THEME.colors.onReport,
  pinColor: LIGHT_THEME.colors.report,
  shape: 'M22 16a2 2 0 0 1 4 0v6h6a2 2 0 0 1 0 4h-6v6a2 2 0 0 1-4 0v-6h-6a2 2 0 0 1 0-4h6z'
}

const GONE_COLORS = { glyphColor: '#FFFFFF', pinColor: '#9AA6B2' }

const DIAMOND_OUTLINE =
  'M24 1.84a5.66 5.66 0 0 1 4 1.66L44.5 20a5.66 5.66 0 0 1 0 8L28 44.5a5.66 5.66 0 0 1-8 0L3.5 28a5.66 5.66 0 0 1 0-8L20 3.5a5.66 5.66 0 0 1 4-1.66z'

const INSET_DIAMOND_OUTLINE =
  'M22 5.6a2.83 2.83 0 0 1 4 0L42.4 22a2.83 2.83 0 0 1 0 4L26 42.4a2.83 2.83 0 0 1-4 0L5.6 26a2.83 2.83 0 0 1 0-4z'

/** Returns a pin's layers, bottom first. A null `type` is a report whose type is not chosen yet. */
export function getHazardPinPaths(type: HazardType | null, appearance: HazardAppearance): SvgPath[] {
  const glyph = type === null ? UNTYPED_GLYPH : HAZARD_GLYPHS[type]
  const { glyphColor, pinColor } = appearance === 'gone' ? GONE_COLORS : glyph
  const paths: SvgPath[] = [...getDiamondPaths(pinColor, appearance), { d: glyph.shape, fill: glyphColor }]

  if (glyph.lines) {
    paths.push({ d: glyph.lines, stroke: glyphColor, strokeWidth: 2.2 })
  }
  if (glyph.cutouts) {
    paths.push({ d: glyph.cutouts, stroke: pinColor, strokeWidth: 1.3 })
  }

  return paths
}

function getDiamondPaths(pinColor: string, appearance: HazardAppearance): SvgPath[] {
  const rim = { d: DIAMOND_OUTLINE, stroke: PIN_RIM_COLOR, strokeWidth: 3 }

  if (appearance !== 'pending') {
    return [{ ...rim, fill: pinColor }]
  }

  return [
    { ...rim, fill: PIN_RIM_COLOR },
    // The dash period is 1/12 of the outline's length, and the offset centers a dash on each corner.
    { d: DIAMOND_OUTLINE, stroke: pinColor, strokeDasharray: [4, 6.74], strokeDashoffset: 2, strokeWidth: 2.2 },
    { d: INSET_DIAMOND_OUTLINE, fill: pinColor }
  ]
}
