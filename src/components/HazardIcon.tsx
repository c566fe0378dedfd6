import { getHazardPinPaths, HAZARD_VIEW_BOX_SIZE } from '@constants/hazardGlyphs'
import type { HazardAppearance, HazardType } from '@domain/entities/Hazard'
import type { ReactNode } from 'react'
import { Artwork } from './Artwork'

type HazardIconProps = {
  appearance?: HazardAppearance
  size: number
  /** Null for a report whose type is not chosen yet. */
  type: HazardType | null
}

export function HazardIcon({ appearance = 'active', size, type }: HazardIconProps): ReactNode {
  return <Artwork paths={getHazardPinPaths(type, appearance)} size={size} viewBoxSize={HAZARD_VIEW_BOX_SIZE} />
}
