import type { DistanceUnit } from '@domain/entities/Settings'

const METERS_PER_FOOT = 0.3048
const METERS_PER_MILE = 1609.344

const UNIT_SYSTEMS = {
  imperial: { largeLabel: 'mi', largeMeters: METERS_PER_MILE, smallLabel: 'ft', smallMeters: METERS_PER_FOOT },
  metric: { largeLabel: 'km', largeMeters: 1000, smallLabel: 'm', smallMeters: 1 }
}

export function formatDistance(distanceMeters: number, unit: DistanceUnit): string {
  const { largeLabel, largeMeters, smallLabel, smallMeters } = UNIT_SYSTEMS[unit]

  const smallValue = distanceMeters / smallMeters
  const roundedSmallValue = smallValue < 100 ? Math.round(smallValue) : Math.round(smallValue / 10) * 10
  if (roundedSmallValue < 1000) {
    return `${roundedSmallValue} ${smallLabel}`
  }

  const largeValue = distanceMeters / largeMeters

  return `${Number(largeValue.toFixed(largeValue < 10 ? 1 : 0))} ${largeLabel}`
}
