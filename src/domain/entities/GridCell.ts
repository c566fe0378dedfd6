import range from 'lodash/range'
import type { Bounds } from './Position'

const CELLS_PER_DEGREE = 4

/** Lakes are requested by cell, so a request is cacheable and does not reveal the user's exact position. */
export type GridCell = { bounds: Bounds; id: string }

export function listGridCells({ east, north, south, west }: Bounds): GridCell[] {
  return listCellIndexes(west, east, 180).flatMap(column =>
    listCellIndexes(south, north, 90).map(row => ({
      bounds: {
        east: (column + 1) / CELLS_PER_DEGREE,
        north: (row + 1) / CELLS_PER_DEGREE,
        south: row / CELLS_PER_DEGREE,
        west: column / CELLS_PER_DEGREE
      },
      id: `${column}:${row}`
    }))
  )
}

function listCellIndexes(minDegrees: number, maxDegrees: number, limitDegrees: number): number[] {
  const indexLimit = limitDegrees * CELLS_PER_DEGREE

  return range(
    Math.max(Math.floor(minDegrees * CELLS_PER_DEGREE), -indexLimit),
    Math.min(Math.floor(maxDegrees * CELLS_PER_DEGREE) + 1, indexLimit),
    1
  )
}
