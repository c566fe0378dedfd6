import { listGridCells, type GridCell } from '@domain/entities/GridCell'
import { NEARBY_RADIUS_METERS } from '@domain/entities/HazardIndex'
import { findLakesInBounds, type Lake } from '@domain/entities/Lake'
import { getBoundsAround, type Bounds } from '@domain/entities/Position'
import { useChosenLake } from '@hooks/useChosenLake'
import { useDependencies } from '@hooks/useDependencies'
import { useRoundedPosition } from '@hooks/useRoundedPosition'
import compact from 'lodash/compact'
import uniqBy from 'lodash/uniqBy'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'

const POSITION_DECIMAL_COUNT = 2
const ROUNDING_MARGIN_METERS = 800
const MIN_LAKE_SCALE_ZOOM = 10
const MAX_VIEWPORT_LAKE_COUNT = 20

/**
 * The lakes whose hazards the app holds, most relevant first: the chosen lake, lakes within 5 km of the user or of its
 * centroid, and the largest lakes in view. `cells` cover the same area.
 */
export function useActiveArea(): { cells: GridCell[]; lakes: Lake[] } {
  const { lakeRepository } = useDependencies()
  const chosenLake = useChosenLake()
  const position = useRoundedPosition(POSITION_DECIMAL_COUNT)
  const viewportBounds = useLakeScaleBounds()
  const nearbyAreas = compact([position, chosenLake?.centroid]).map(origin =>
    getBoundsAround(origin, NEARBY_RADIUS_METERS + ROUNDING_MARGIN_METERS)
  )

  const lakes = useStore(
    lakeRepository,
    useShallow(({ lakesById }) => {
      const knownLakes = Object.values(lakesById)
      const nearbyLakes = nearbyAreas.flatMap(bounds => findLakesInBounds(knownLakes, bounds))
      const viewportLakes = viewportBounds ? findLakesInBounds(knownLakes, viewportBounds) : []

      return uniqBy(compact([chosenLake, ...nearbyLakes, ...viewportLakes.slice(0, MAX_VIEWPORT_LAKE_COUNT)]), 'id')
    })
  )

  return { cells: uniqBy(compact([...nearbyAreas, viewportBounds]).flatMap(listGridCells), 'id'), lakes }
}

/** The bounds of the map's viewport, or null when it is zoomed out too far to load the lakes in view. */
export function useLakeScaleBounds(): Bounds | null {
  const { mapStore } = useDependencies()

  return useStore(mapStore, ({ viewport }) =>
    viewport && viewport.zoom >= MIN_LAKE_SCALE_ZOOM ? viewport.bounds : null
  )
}
