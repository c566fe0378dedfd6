import type { MapCamera, MapViewHandle } from '@/types/map'
import { useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react'
import type MapView from 'react-native-maps'
import type { Camera } from 'react-native-maps'
import { useReducedMotion } from 'react-native-reanimated'
import { convertToLatLng } from './googleCoordinates'

const ANIMATION_DURATION_MS = 350

/** Implements `MapViewHandle` on `handleRef`. */
export function useGoogleCamera(
  mapRef: RefObject<MapView | null>,
  handleRef: Ref<MapViewHandle> | undefined,
  { center: initialCenter, zoom: initialZoom }: MapCamera
) {
  const isMotionReduced = useReducedMotion()
  const [initialCamera] = useState<Camera>({
    center: convertToLatLng(initialCenter),
    heading: 0,
    pitch: 0,
    zoom: initialZoom
  })
  const isReadyRef = useRef(false)
  // The last requested camera, or null once a gesture has replaced it.
  const targetRef = useRef<Partial<Camera> | null>(initialCamera)

  useImperativeHandle(handleRef, () => ({
    moveCamera: (center, zoom) => {
      // Without the previous target's zoom, a move that interrupts a zoom animation would stop it halfway.
      const target = { center: convertToLatLng(center), zoom: zoom ?? targetRef.current?.zoom }
      targetRef.current = target

      if (!isReadyRef.current) {
        return
      }
      if (isMotionReduced) {
        mapRef.current?.setCamera(target)
      } else {
        mapRef.current?.animateCamera(target, { duration: ANIMATION_DURATION_MS })
      }
    }
  }))

  // Android reports ready again each time the screen is re-attached, with the camera saved when it was detached.
  function handleMapReady() {
    isReadyRef.current = true
    if (targetRef.current) {
      mapRef.current?.setCamera(targetRef.current)
    }
  }

  function clearTarget() {
    targetRef.current = null
  }

  return { clearTarget, handleMapReady, initialCamera }
}
