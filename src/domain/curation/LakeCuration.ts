import type { ApiSchemas } from '@/types/api'

export type LakeCuration = ApiSchemas['LakeCuration']

type ChecklistItem = 'clarity' | 'depthChart' | 'fish' | 'level' | 'marinas' | 'normalPool' | 'tips' | 'zones'

const DATUM_MISMATCH_THRESHOLD_FT = 30

/** Whether each part of a complete lake is set. */
export function getCurationChecklist(curation: LakeCuration): Record<ChecklistItem, boolean> {
  return {
    clarity: curation.clarity !== null,
    depthChart: curation.depthChart?.isPublished ?? false,
    fish: curation.species.length > 0,
    level: curation.latestLevel !== null,
    marinas: curation.marinas.length > 0,
    normalPool: curation.normalPoolFt !== null,
    tips: curation.approaches.length > 0 && curation.baits.length > 0,
    zones: curation.zones.length > 0
  }
}

/** The server loads a new gauge's readings after it has answered the request that saved the gauge. */
export function isIngestionPending({ gauge }: LakeCuration): boolean {
  return gauge !== null && gauge.ingestedAt === null && gauge.ingestionError === null
}

export function isDatumMismatchLikely(levelFt: number, { normalPoolFt }: LakeCuration): boolean {
  return normalPoolFt !== null && Math.abs(levelFt - normalPoolFt) >= DATUM_MISMATCH_THRESHOLD_FT
}
