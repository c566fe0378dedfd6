import { hasDepthChart } from '@domain/entities/ChartedDepth'
import { findLakesInBounds, getDistanceToWaterMeters, type Lake } from '@domain/entities/Lake'
import { getEnclosingBounds, type Position } from '@domain/entities/Position'
import { useDependencies } from '@hooks/useDependencies'
import { useSetting } from '@hooks/useSetting'
import { useState } from 'react'

export type DepthPoint = { lake: Lake; position: Position }

export type DepthSelection = {
  clearPoint: () => void
  /** Undefined while the depth chart is off. */
  point: DepthPoint | undefined
  /** Clears the point when `position` is not on the water of a charted lake. */
  selectPoint: (position: Position) => void
}

/** The position whose depth the user asked for. */
export function useDepthPoint(): DepthSelection {
  const { lakeRepository } = useDependencies()
  const isChartShown = useSetting('isDepthChartShown')
  const [point, setPoint] = useState<DepthPoint>()

  function selectPoint(position: Position): void {
    const { boundariesByLakeId, lakesById } = lakeRepository.getState()
    const lake = findLakesInBounds(Object.values(lakesById), getEnclosingBounds([position])).find(candidate => {
      const boundary = boundariesByLakeId[candidate.id]

      // The chart can be on the map before the boundary has arrived.
      return hasDepthChart(candidate) && (!boundary || getDistanceToWaterMeters(boundary, position) === 0)
    })
    setPoint(lake && { lake, position })
  }

  return { clearPoint: () => setPoint(undefined), point: isChartShown ? point : undefined, selectPoint }
}
