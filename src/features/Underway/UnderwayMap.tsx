import type { MapPadding, MapViewHandle } from '@/types/map'
import { UNITED_STATES_CAMERA } from '@constants/map'
import { getCourseUpView, MAX_UNDERWAY_ZOOM } from '@domain/underway/CourseUpView'
import type { TripState } from '@domain/underway/createTripMonitor'
import { LakeMap } from '@features/Map/LakeMap'
import { useChosenLake } from '@hooks/useChosenLake'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect, useRef, useState, type ReactNode } from 'react'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { BoatOverlay } from './BoatOverlay'
import { useUnderwayMarkers } from './hooks/useUnderwayMarkers'

type UnderwayMapProps = {
  /** False while a banner covers its corner. */
  hasDepthNotice: boolean
  padding: MapPadding
  trip: TripState
}

/** Takes no gestures, so that spray or a wet thumb cannot move it off the boat. */
export function UnderwayMap({ hasDepthNotice, padding, trip: { lastTrack, track } }: UnderwayMapProps): ReactNode {
  const { locationStore } = useDependencies()
  const chosenLake = useChosenLake()
  const frame = useSafeAreaFrame()
  const mapRef = useRef<MapViewHandle>(null)
  const [initialCamera] = useState(() => {
    const center = locationStore.getState().fix?.position ?? chosenLake?.centroid

    return center ? { center, zoom: MAX_UNDERWAY_ZOOM } : UNITED_STATES_CAMERA
  })
  const size = { height: frame.height - padding.top - padding.bottom, width: frame.width }
  const view = lastTrack && getCourseUpView(lastTrack, size)
  const camera = view?.camera ?? initialCamera
  const headingDegrees = lastTrack?.headingDegrees ?? 0
  const markers = useUnderwayMarkers(camera, track?.warning?.nearestHazard)

  useEffect(() => {
    mapRef.current?.moveCamera(camera.center, camera.zoom, headingDegrees)
  }, [camera, headingDegrees])

  return (
    <>
      <LakeMap
        hasDepthNotice={hasDepthNotice}
        initialCamera={initialCamera}
        isInteractive={false}
        markers={markers}
        padding={padding}
        ref={mapRef}
        testID="underway-map"
      />
      {view && (
        <BoatOverlay
          metersPerPoint={view.metersPerPoint}
          track={track}
          x={frame.width / 2}
          y={padding.top + view.boatY}
        />
      )}
    </>
  )
}
