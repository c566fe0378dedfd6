import { listGridCells } from '@domain/entities/GridCell'
import { findLakesInBounds, getDistanceToWaterMeters, type Lake } from '@domain/entities/Lake'
import { getBoundsAround, type Position } from '@domain/entities/Position'
import type { LakeRepository } from '@domain/repositories/LakeRepository'
import minBy from 'lodash/minBy'

const MAX_SHORE_DISTANCE_METERS = 200

export type FindLakeAtPositionDependencies = { lakeRepository: LakeRepository }

export type Placement = { lake: Lake; status: 'water' } | { status: 'land' } | { status: 'unknown' }

/**
 * Applies the 200 m rule to the stored boundaries. The result is 'land' only when the server is certain to agree, and
 * 'unknown' when a lake or a boundary that could contain `position` is not stored.
 */
export function findLakeAtPosition({ lakeRepository }: FindLakeAtPositionDependencies, position: Position): Placement {
  const searchBounds = getBoundsAround(position, MAX_SHORE_DISTANCE_METERS)
  const matches: { distanceMeters: number; lake: Lake }[] = []
  let isDataComplete = listGridCells(searchBounds).every(cell => lakeRepository.hasCell(cell.id))

  for (const lake of findLakesInBounds(lakeRepository.listLakes(), searchBounds)) {
    const boundary = lakeRepository.getBoundary(lake.id)
    if (!boundary || boundary.version < lake.boundaryVersion) {
      isDataComplete = false
      continue
    }

    const distanceMeters = getDistanceToWaterMeters(boundary, position)
    if (distanceMeters <= MAX_SHORE_DISTANCE_METERS + boundary.toleranceMeters) {
      matches.push({ distanceMeters, lake })
    }
  }

  const nearestMatch = minBy(matches, match => match.distanceMeters)
  if (nearestMatch) {
    return { lake: nearestMatch.lake, status: 'water' }
  }

  return { status: isDataComplete ? 'land' : 'unknown' }
}
