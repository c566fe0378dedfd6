import type { ApiSchemas } from '@/types/api'
import type { MapViewport } from '@/types/map'
import sortBy from 'lodash/sortBy'
import { FUEL_TYPES, type LocalFuelReport } from './FuelReport'
import {
  doBoundsIntersect,
  expandBounds,
  getBoundsCenter,
  getDistanceMeters,
  getEnclosingBounds,
  type Position
} from './Position'

/** A marina with the reports of all its fuel types in one list. */
export type LocalMarina = Omit<ApiSchemas['Marina'], 'fuels'> & { fuelReports: LocalFuelReport[] }

/** The reports of one fuel type, newest first. */
export type FuelHistory = [LocalFuelReport, ...LocalFuelReport[]]

/** With 130 hazard clusters and the user's position, this stays within the map's limit of 150 markers. */
const MAX_MARINA_MARKER_COUNT = 18

const MIN_MARINA_ZOOM = 11
const VIEWPORT_MARGIN_RATIO = 0.3

export function convertToLocalMarina({ fuels, ...marina }: ApiSchemas['Marina']): LocalMarina {
  return { ...marina, fuelReports: fuels.flatMap(fuel => fuel.reports) }
}

export function listFuelHistories({ fuelReports }: LocalMarina): FuelHistory[] {
  const sortedReports = sortBy(fuelReports, report => -Date.parse(report.reportedAt))

  return FUEL_TYPES.flatMap((fuelType): FuelHistory[] => {
    const [latestReport, ...earlierReports] = sortedReports.filter(report => report.fuelType === fuelType)

    return latestReport ? [[latestReport, ...earlierReports]] : []
  })
}

export function sortMarinasByDistance(marinas: LocalMarina[], origin: Position): LocalMarina[] {
  return sortBy(marinas, marina => getDistanceMeters(origin, marina))
}

/** Returns the marinas to pin, nearest to the center first. Zoomed out, their pins would cover the lake. */
export function findMarinasInView(marinas: LocalMarina[], { bounds, zoom }: MapViewport): LocalMarina[] {
  if (zoom < MIN_MARINA_ZOOM) {
    return []
  }

  const searchBounds = expandBounds(bounds, VIEWPORT_MARGIN_RATIO)
  const marinasInView = marinas.filter(marina => doBoundsIntersect(searchBounds, getEnclosingBounds([marina])))

  return sortMarinasByDistance(marinasInView, getBoundsCenter(bounds)).slice(0, MAX_MARINA_MARKER_COUNT)
}
