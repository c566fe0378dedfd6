import clamp from 'lodash/clamp'
import { convertToRadians, type Position } from './Position'

export type TileIndex = { x: number; y: number; z: number }

/** The Web Mercator tile that contains `position` at the whole `zoom`. */
export function getTileIndex({ lat, lng }: Position, zoom: number): TileIndex {
  const tileCount = 2 ** zoom
  const getIndex = (ratio: number): number => clamp(Math.floor(ratio * tileCount), 0, tileCount - 1)
  const mercatorY = Math.asinh(Math.tan(convertToRadians(lat)))

  return { x: getIndex(0.5 + lng / 360), y: getIndex(0.5 - mercatorY / (2 * Math.PI)), z: zoom }
}
