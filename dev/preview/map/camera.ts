import type { MapCamera, MapPadding, MapViewport } from '@/types/map'
import type { Position } from '@domain/entities/Position'
import type { LatLng, Map as LeafletMap } from 'leaflet'
import clamp from 'lodash/clamp'
import type { CSSProperties } from 'react'

const ROTATION_MARGIN_PIXELS = 400

export function convertToPosition({ lat, lng }: LatLng): Position {
  return { lat, lng }
}

/** Leaflet has no padding, so its center is offset to put `camera.center` in the middle of the padded area. */
export function setCamera(map: LeafletMap, camera: MapCamera, padding: MapPadding): void {
  const zoom = clamp(camera.zoom, map.getMinZoom(), map.getMaxZoom())
  const centerPoint = map.project(camera.center, zoom).add([0, (padding.bottom - padding.top) / 2])

  map.setView(map.unproject(centerPoint, zoom), zoom)
}

export function getViewport(map: LeafletMap, padding: MapPadding): MapViewport {
  const size = map.getSize()
  const northWest = map.containerPointToLatLng([0, padding.top])
  const southEast = map.containerPointToLatLng([size.x, size.y - padding.bottom])

  return {
    bounds: { east: southEast.lng, north: northWest.lat, south: southEast.lat, west: northWest.lng },
    zoom: map.getZoom()
  }
}

/** Leaflet cannot rotate, so its container does, enlarged to keep the corners of the screen covered. */
export function getRotationStyle(headingDegrees: number | undefined, padding: MapPadding): CSSProperties {
  if (headingDegrees === undefined) {
    return {}
  }

  return {
    inset: -ROTATION_MARGIN_PIXELS,
    rotate: `${-headingDegrees}deg`,
    transformOrigin: `50% calc(50% + ${(padding.top - padding.bottom) / 2}px)`
  }
}
