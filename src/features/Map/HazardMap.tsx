import type { MapPadding, MapViewHandle } from '@/types/map'
import { Divider } from '@components/Lists/Divider'
import { MAX_MAP_ZOOM } from '@constants/map'
import type { LocalHazard } from '@domain/entities/Hazard'
import { getCameraForBounds, type MapSize } from '@domain/entities/MapCamera'
import { expandBounds, getEnclosingBounds, type Position } from '@domain/entities/Position'
import { DepthReadout } from '@features/DepthChart/DepthReadout'
import type { DepthSelection } from '@features/DepthChart/useDepthPoint'
import type { Radar } from '@features/Radar/useRadar'
import { buildZonePolygon } from '@features/Zones/buildZonePolygon'
import { useVisibleZones } from '@features/Zones/useVisibleZones'
import { ZoneSheet } from '@features/Zones/ZoneSheet'
import { useDependencies } from '@hooks/useDependencies'
import { useLocationFix } from '@hooks/useLocationFix'
import { useTheme } from '@hooks/useTheme'
import { router } from 'expo-router'
import clamp from 'lodash/clamp'
import compact from 'lodash/compact'
import { useMemo, useRef, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { ClusterSheet } from './ClusterSheet'
import { useHazardClusters } from './hooks/useHazardClusters'
import { useMapCamera } from './hooks/useMapCamera'
import { useRadarZoom } from './hooks/useRadarZoom'
import { useVisibleMarinas } from './hooks/useVisibleMarinas'
import { LakeMap } from './LakeMap'
import {
  buildClusterMarker,
  buildDepthPointMarker,
  buildMarinaMarker,
  buildUserMarker,
  MARKER_Z_INDEX
} from './markers'

const CLUSTER_MARGIN_RATIO = 0.25
const MAX_CLUSTER_ZOOM_STEP = 3

type HazardMapProps = {
  /** The parts of `size` that lie under notices and buttons. */
  coveredInsets: MapPadding
  depthSelection: DepthSelection
  onLongPress: (position: Position) => void
  padding: MapPadding
  radar: Radar
  /** The area inside `padding`. */
  size: MapSize
}

export function HazardMap({
  coveredInsets,
  depthSelection,
  onLongPress,
  padding,
  radar,
  size
}: HazardMapProps): ReactNode {
  const { mapStore } = useDependencies()
  const mapRef = useRef<MapViewHandle>(null)
  const initialCamera = useMapCamera(mapRef, size, coveredInsets)
  const viewport = useStore(mapStore, state => state.viewport)
  const { fix, isStale } = useLocationFix({ isPausedUnderway: true })
  const [listedHazards, setListedHazards] = useState<LocalHazard[]>()

  const clusters = useHazardClusters(viewport, fix?.position)
  const marinas = useVisibleMarinas(viewport)
  const markers = useMemo(
    () => [...clusters.map(buildClusterMarker), ...marinas.map(buildMarinaMarker)],
    [clusters, marinas]
  )
  const radarOverlays = radar.status === 'ready' ? radar.player.overlays : undefined
  // At the radar's zoom, a cluster would cover the position that the rain is judged against.
  const userMarker = fix && {
    ...buildUserMarker(fix.position, isStale),
    zIndex: radarOverlays ? MARKER_Z_INDEX.selected : MARKER_Z_INDEX.user
  }
  useRadarZoom(mapRef, radar.status)

  const { colors } = useTheme()
  const { zones } = useVisibleZones()
  const [openedZoneId, setOpenedZoneId] = useState<string>()
  const openedZone = zones?.find(({ id }) => id === openedZoneId)
  const { clearPoint, point: depthPoint, selectPoint } = depthSelection

  function openZone(zoneId: string, position: Position): void {
    setOpenedZoneId(zoneId)
    selectPoint(position)
  }

  function closeZone(): void {
    setOpenedZoneId(undefined)
    clearPoint()
  }

  function openMarker(markerId: string): void {
    const marina = marinas.find(({ id }) => id === markerId)
    if (marina) {
      router.navigate(`/lakes/${marina.lakeId}/marinas/${marina.id}`)
    } else {
      openCluster(markerId)
    }
  }

  function openCluster(markerId: string): void {
    const cluster = clusters.find(({ seed }) => seed.id === markerId)
    if (!cluster || !viewport) {
      return
    }

    if (cluster.hazards.length === 1) {
      router.navigate(`/hazards/${markerId}`)
    } else if (Math.round(viewport.zoom) >= MAX_MAP_ZOOM) {
      setListedHazards(cluster.hazards)
    } else {
      const camera = getCameraForBounds(expandBounds(getEnclosingBounds(cluster.hazards), CLUSTER_MARGIN_RATIO), size)
      const zoom = clamp(camera.zoom, viewport.zoom + 1, viewport.zoom + MAX_CLUSTER_ZOOM_STEP)
      mapStore.setState({ isFollowingUser: false })
      mapRef.current?.moveCamera(camera.center, Math.min(zoom, MAX_MAP_ZOOM))
    }
  }

  return (
    <>
      <LakeMap
        accuracyCircle={
          fix?.accuracyMeters && !isStale ? { center: fix.position, radiusMeters: fix.accuracyMeters } : undefined
        }
        hasDepthNotice={false}
        initialCamera={initialCamera}
        markers={compact([...markers, userMarker, depthPoint && buildDepthPointMarker(depthPoint.position)])}
        onLongPress={onLongPress}
        onMarkerPress={openMarker}
        onPan={() => mapStore.setState({ isFollowingUser: false })}
        onPolygonPress={openZone}
        onPress={selectPoint}
        onViewportChange={nextViewport => mapStore.setState({ viewport: nextViewport })}
        padding={padding}
        polygons={zones?.map(zone => buildZonePolygon(zone, colors.mapZone))}
        ref={mapRef}
        testID="hazard-map"
        tileOverlays={radarOverlays}
      />
      {listedHazards && <ClusterSheet hazards={listedHazards} onClose={() => setListedHazards(undefined)} />}
      {openedZone && (
        <ZoneSheet onClose={closeZone} zone={openedZone}>
          {depthPoint && (
            <>
              <Divider />
              <DepthReadout point={depthPoint} />
            </>
          )}
        </ZoneSheet>
      )}
    </>
  )
}
