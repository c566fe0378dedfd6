import type { MapPadding, MapViewport } from '@/types/map'
import { useEffect, useEffectEvent, useState, type RefObject } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import type MapView from 'react-native-maps'
import type { Region } from 'react-native-maps'
import { convertToRegion, convertToViewport } from './googleCoordinates'

type GoogleViewport = {
  handleLayout: (event: LayoutChangeEvent) => void
  handleMapReady: () => void
  reportRegion: (region: Region) => void
}

/** Calls `onViewportChange` after a camera movement, and when the map becomes ready or its size or padding changes. */
export function useGoogleViewport(
  mapRef: RefObject<MapView | null>,
  padding: MapPadding,
  getHeading: () => number,
  onViewportChange: ((viewport: MapViewport) => void) | undefined
): GoogleViewport {
  const [isReady, setIsReady] = useState(false)
  const [{ height, width }, setSize] = useState({ height: 0, width: 0 })

  function reportRegion(region: Region): void {
    // Android can report an empty region before its first layout.
    if (width > 0 && region.longitudeDelta > 0) {
      const size = { height: height - padding.top - padding.bottom, width }
      onViewportChange?.(convertToViewport(region, size, getHeading()))
    }
  }

  const reportMeasuredRegion = useEffectEvent(reportRegion)

  useEffect(() => {
    if (!isReady || width === 0) {
      return
    }

    void mapRef.current?.getMapBoundaries().then(
      boundaries => reportMeasuredRegion(convertToRegion(boundaries)),
      (error: unknown) => {
        // The native call is expected to fail when the map unmounts before it runs.
        if (mapRef.current) {
          throw error
        }
      }
    )
  }, [height, isReady, mapRef, padding.bottom, padding.top, width])

  return {
    handleLayout: (event: LayoutChangeEvent) => setSize(event.nativeEvent.layout),
    handleMapReady: () => setIsReady(true),
    reportRegion
  }
}
