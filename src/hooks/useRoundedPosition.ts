import type { Position } from '@domain/entities/Position'
import round from 'lodash/round'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/shallow'
import { useDependencies } from './useDependencies'

/** The user's position to `decimalCount` decimals. It keeps its identity until the rounded value changes. */
export function useRoundedPosition(decimalCount: number): Position | null {
  const { locationStore } = useDependencies()

  return useStore(
    locationStore,
    useShallow(
      ({ fix }) => fix && { lat: round(fix.position.lat, decimalCount), lng: round(fix.position.lng, decimalCount) }
    )
  )
}
