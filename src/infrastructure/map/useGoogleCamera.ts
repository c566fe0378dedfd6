import type { MapCamera, MapPadding, MapViewHandle } from '@/types/map'
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react'
import type MapView from 'react-native-maps'
import type { Camera } from 'react-native-maps'
import { useReducedMotion } from 'react-native-reanimated'
import { convertToLatLng } from './googleCoordinates'

const ANIMATION_DURATION_MS = 350

type GoogleCamera = {
  clearTarget: () => void
  getHeading: () => number
  handleMapReady: () => void
  initialCamera: Camera
}

/** Implements `MapViewHandle` on `handleRef`. */
export function useGoogleCamera(
  mapRef: RefObject<MapView | null>,
  handleRef: Ref<MapViewHandle> | undefined,
  { center: initialCenter, zoom: initialZoom }: MapCamera,
  padding: MapPadding
): GoogleCamera {
  const isMotionReduced = useReducedMotion()
  const [initialCamera] = useState<Camera>({
    center: convertToLatLng(initialCenter),
    heading: 0,
    pitch: 0,
    zoom: initialZoom
  })
  const isReadyRef = useRef(false)
  const headingRef = useRef<number>(undefined)
  // The last requested camera, or null once the user has moved the map.
  const targetRef = useRef<Partial<Camera> | null>(initialCamera)

  function moveToTarget(): void {
    if (!isReadyRef.current || !targetRef.current) {
      return
    }
    if (isMotionReduced) {
      mapRef.current?.setCamera(targetRef.current)
    } else {
      mapRef.current?.animateCamera(targetRef.current, { duration: ANIMATION_DURATION_MS })
    }
  }

  useImperativeHandle(handleRef, () => ({
    moveCamera: (center, zoom, headingDegrees) => {
      headingRef.current = headingDegrees ?? headingRef.current
      // Without the previous target's zoom, a move that interrupts a zoom animation would stop it halfway.
      targetRef.current = {
        center: convertToLatLng(center),
        heading: headingRef.current,
        zoom: zoom ?? targetRef.current?.zoom
      }
      moveToTarget()
    }
  }))

  // Android cancels a running animation when the padding changes.
  const resumeMove = useEffectEvent(moveToTarget)
  useEffect(() => resumeMove(), [padding.bottom, padding.top])

  // Android reports ready again each time the screen is re-attached, with the camera saved when it was detached.
  function handleMapReady(): void {
    isReadyRef.current = true
    if (targetRef.current) {
      mapRef.current?.setCamera(targetRef.current)
    }
  }

  function clearTarget(): void {
    targetRef.current = null
  }

  function getHeading(): number {
    return headingRef.current ?? 0
  }

  return { clearTarget, getHeading, handleMapReady, initialCamera }
}
