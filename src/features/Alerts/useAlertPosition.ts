import { MEMORY_ONLY_QUERY_META, PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { ALERT_POSITION_DECIMAL_COUNT, buildAlertPosition, isAlertPositionDue } from '@domain/entities/HazardAlert'
import type { LocationFix } from '@domain/entities/LocationFix'
import type { Position } from '@domain/entities/Position'
import { findLakeAtPosition } from '@domain/useCases/lakes/findLakeAtPosition'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useRoundedPosition } from '@hooks/useRoundedPosition'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useStore } from 'zustand'
import { ALERT_SETTINGS_QUERY_KEY } from './useAlertSettings'

const RETRY_INTERVAL_MS = 60_000

/** Tells the server where the user is, while they are on a lake. Mount it only while alerts are active. */
export function useAlertPosition(): void {
  const { api, lakeRepository, locationStore, queryClient } = useDependencies()
  const isOnLake = (position: Position | null): boolean =>
    position !== null && findLakeAtPosition({ lakeRepository }, position).status === 'water'

  const [sentFix, setSentFix] = useState<LocationFix | null>(null)
  const isOnline = useIsOnline()
  const roundedPosition = useRoundedPosition(ALERT_POSITION_DECIMAL_COUNT)
  const isDue = useStore(locationStore, ({ fix }) => fix !== null && isAlertPositionDue(fix, sentFix))
  const shouldSend = useStore(lakeRepository, () => isOnline && isDue && isOnLake(roundedPosition))

  async function sendPosition(signal: AbortSignal): Promise<null> {
    const { fix } = locationStore.getState()
    const body = fix && buildAlertPosition(fix)
    // A retry can run after the user has left the water.
    if (body && isOnLake(body)) {
      // The settings hold the position's time, and a refusal means that another phone has opted out.
      await api
        .PUT('/v1/me/alert-position', { body, signal })
        .finally(() => void queryClient.invalidateQueries({ queryKey: ALERT_SETTINGS_QUERY_KEY }))
      setSentFix(fix)
    }

    return null
  }

  useQuery({
    enabled: shouldSend,
    gcTime: 0,
    meta: MEMORY_ONLY_QUERY_META,
    queryFn: ({ signal }) => sendPosition(signal),
    queryKey: [...PRIVATE_QUERY_KEY, 'alertPosition', sentFix?.timestampMs],
    refetchInterval: RETRY_INTERVAL_MS
  })
}
