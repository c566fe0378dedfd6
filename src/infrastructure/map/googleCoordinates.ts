import type { MapViewport } from '@/types/map'
import { getDegreesPerPoint, type MapSize } from '@domain/entities/MapCamera'
import { convertToRadians, type Position } from '@domain/entities/Position'
import round from 'lodash/round'
import type { BoundingBox, LatLng, Region } from 'react-native-maps'

export function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng }
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude }
}

export function convertToRegion({ northEast, southWest }: BoundingBox): Region {
  const latitudeDelta = northEast.latitude - southWest.latitude
  const crossesAntimeridian = northEast.longitude < southWest.longitude
  const longitudeDelta = northEast.longitude - southWest.longitude + (crossesAntimeridian ? 360 : 0)

  return {
    latitude: southWest.latitude + latitudeDelta / 2,
    latitudeDelta,
    longitude: southWest.longitude + longitudeDelta / 2,
    longitudeDelta
  }
}

/** `region` is the north-up box around a map area of `size` that is rotated by `headingDegrees`. */
export function convertToViewport(region: Region, size: MapSize, headingDegrees: number): MapViewport {
  const { latitude, latitudeDelta, longitude, longitudeDelta } = region
  const heading = convertToRadians(headingDegrees)
  const regionWidth = Math.abs(size.width * Math.cos(heading)) + Math.abs(size.height * Math.sin(heading))
  const scale = (regionWidth * getDegreesPerPoint(0, latitude).lng) / longitudeDelta

  return {
    bounds: {
      east: longitude + longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      south: latitude - latitudeDelta / 2,
      west: longitude - longitudeDelta / 2
    },
    // The native bounds snap to pixels, so zoom 14 would otherwise be reported as 13.9996.
    zoom: round(Math.log2(scale), 2)
  }
}
