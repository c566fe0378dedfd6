import type { ApiSchemas } from '@/types/api'
import type { LevelReading } from '@domain/entities/LakeLevel'
import { formatFeet, formatLevelHeadline } from '@domain/formatting/formatLevel'
import { CLARITY_NAMES } from '@domain/formatting/formatWeather'
import { formatAge } from '@utils/formatAge'
import { formatCount } from '@utils/formatCount'
import { isIngestionPending, type LakeCuration } from './LakeCuration'

const MAX_LISTED_SPECIES_COUNT = 2

/** "Walleye, Bluegill and 3 more". Empty for no species. */
export function formatSpeciesSummary(species: ApiSchemas['FishSpecies'][]): string {
  const names = species.slice(0, MAX_LISTED_SPECIES_COUNT).map(({ commonName }) => commonName)
  const remainingCount = species.length - names.length

  return names.join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '')
}

/** "USGS site 10337000". */
export function formatGaugeSite({ siteId }: ApiSchemas['Gauge']): string {
  return siteId.replace('-', ' site ')
}

export function formatPoolDifference(reading: LevelReading): string {
  const { figure, suffix } = formatLevelHeadline(reading)

  return reading.differenceFromNormalPoolFt === null ? 'No normal pool to compare with' : `${figure} ${suffix}`
}

export function formatDetailsSummary({ normalPoolFt }: LakeCuration): string {
  return normalPoolFt === null ? 'No normal pool' : `Normal pool ${formatFeet(normalPoolFt)}`
}

export function formatChartSummary({ depthChart }: LakeCuration): string {
  return depthChart ? `${formatFeet(depthChart.maxDepthFt)} at its deepest` : 'No survey imported'
}

export function formatGaugeSummary(curation: LakeCuration): string {
  if (!curation.gauge) {
    return 'Connect a USGS gauge for hourly levels'
  }

  return isIngestionPending(curation)
    ? 'Loading its readings…'
    : (curation.gauge.ingestionError ?? formatGaugeSite(curation.gauge))
}

export function formatLevelSummary({ latestLevel }: LakeCuration, now: Date): string {
  return latestLevel
    ? `Latest ${formatFeet(latestLevel.levelFt)}, ${formatAge(latestLevel.readAt.utc, now)}`
    : 'No level yet'
}

export function formatTipsSummary({ approaches, baits }: LakeCuration): string {
  return `${approaches.length} ${approaches.length === 1 ? 'approach' : 'approaches'}, ${formatCount(baits.length, 'bait')}`
}

export function formatClaritySummary({ clarity, clarityUpdatedAt }: LakeCuration, now: Date): string {
  return clarity && clarityUpdatedAt
    ? `${CLARITY_NAMES[clarity]}, checked ${formatAge(clarityUpdatedAt.utc, now)}`
    : 'No reading'
}
