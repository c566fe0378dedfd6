import type { TileOverlay } from '@/types/map'
import { OVERLAY_Z_INDEX } from '@constants/map'
import { MEMORY_ONLY_QUERY_META } from '@constants/queryKeys'
import {
  findFrameIndex,
  isRadarStale,
  type RadarFailure,
  type RadarFrame,
  type RadarFramePage
} from '@domain/entities/Radar'
import { getResponseData } from '@domain/services/ApiClient'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useNow } from '@hooks/useNow'
import { useQuery } from '@tanstack/react-query'
import { buildPollingOptions, hasLastFetchFailed } from '@utils/queryState'
import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { useDrawnFrames } from './useDrawnFrames'
import { useRadarProbe } from './useRadarProbe'

const POLL_INTERVAL_MS = 120_000
const FRAME_DURATION_MS = 700
const NEWEST_FRAME_DURATION_MS = 2000

export type RadarPlayer = {
  frame: RadarFrame
  frameIndex: number
  /** True until a tile of `frame` has loaded. */
  isFrameLoading: boolean
  isPlaying: boolean
  overlays: TileOverlay[]
  page: RadarFramePage
  selectFrame: (frameIndex: number) => void
  togglePlayback: () => void
}

export type Radar =
  | { status: 'off' | 'loading' }
  | { failure: RadarFailure; retry: () => void; status: 'unavailable' }
  | { player: RadarPlayer; status: 'ready' }

/** Without a `frameId` the radar shows the newest frame, also after the list is refreshed. */
type Playback = { frameId?: string; isPlaying: boolean }

const INITIAL_PLAYBACK: Playback = { isPlaying: false }

export function useRadar(): { radar: Radar; toggleRadar: () => void } {
  // Null while the radar is off.
  const [playback, setPlayback] = useState<Playback | null>(null)

  return {
    radar: useRadarState(playback, setPlayback),
    toggleRadar: () => setPlayback(playback ? null : INITIAL_PLAYBACK)
  }
}

function useRadarState(playback: Playback | null, setPlayback: (playback: Playback) => void): Radar {
  const { api, apiUrl } = useDependencies()
  const isFocused = useIsFocused()
  const isOnline = useIsOnline()
  const now = useNow()
  const query = useQuery({
    ...buildPollingOptions(POLL_INTERVAL_MS),
    enabled: playback !== null && isFocused,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: () => getResponseData(api.GET('/v1/radar/frames')),
    queryKey: ['radarFrames']
  })
  const page = playback && isOnline && query.isSuccess && !isRadarStale(query.data, now) ? query.data : undefined
  const frames = page?.items ?? []
  const frameIndex = findFrameIndex(frames, playback?.frameId)
  const frame = frames[frameIndex]
  const { hasProbeFailed, probe } = useRadarProbe(frame?.id)
  const drawnFrames = useDrawnFrames(frames, hasProbeFailed ? undefined : frame?.id, probe.isSuccess)
  const isAdvancing = playback?.isPlaying === true && isFocused && probe.isSuccess
  const nextFrameId = (frames[frameIndex + 1] ?? frames[0])?.id
  const durationMs = frameIndex === frames.length - 1 ? NEWEST_FRAME_DURATION_MS : FRAME_DURATION_MS

  useEffect(() => {
    if (!isAdvancing) {
      return undefined
    }

    const timer = setTimeout(() => setPlayback({ frameId: nextFrameId, isPlaying: true }), durationMs)

    return () => clearTimeout(timer)
  }, [durationMs, isAdvancing, nextFrameId, setPlayback])

  if (!playback) {
    return { status: 'off' }
  }
  if (!isOnline || hasLastFetchFailed(query) || hasProbeFailed) {
    return {
      failure: isOnline ? 'requestFailed' : 'offline',
      retry: hasProbeFailed ? probe.refetch : query.refetch,
      status: 'unavailable'
    }
  }
  if (!page || !frame) {
    return query.isPending || query.isFetching
      ? { status: 'loading' }
      : { failure: 'stale', retry: query.refetch, status: 'unavailable' }
  }

  return {
    player: {
      frame,
      frameIndex,
      isFrameLoading: probe.isPending,
      isPlaying: playback.isPlaying,
      overlays: drawnFrames.map(({ tileUrlTemplate }) => ({
        urlTemplate: apiUrl + tileUrlTemplate,
        zIndex: OVERLAY_Z_INDEX.radar
      })),
      page,
      selectFrame: index =>
        setPlayback(index === frames.length - 1 ? INITIAL_PLAYBACK : { frameId: frames[index]?.id, isPlaying: false }),
      togglePlayback: () => setPlayback({ ...playback, isPlaying: !playback.isPlaying })
    },
    status: 'ready'
  }
}
