import type { HazardType, LocalHazard } from '@domain/entities/Hazard'
import type { UploadState } from '@domain/entities/LocalRecord'
import { formatAge } from '@utils/formatAge'
import compact from 'lodash/compact'
import { formatDecimalPosition, formatPosition } from './formatPosition'

export const HAZARD_TYPE_NAMES: Record<HazardType, string> = {
  debris: 'Debris',
  other: 'Other hazard',
  rock: 'Rock',
  shallow: 'Shallow area',
  stump: 'Stump'
}

export const UPLOAD_STATE_LABELS: Record<UploadState, string> = { failed: 'Not uploaded', pending: 'Pending upload' }

const STATUS_LABELS: Record<LocalHazard['status'], string> = { active: 'Active', gone: 'Gone', hidden: 'Under review' }

export function formatHazardStatus({ status, uploadState }: LocalHazard): string {
  return uploadState ? UPLOAD_STATE_LABELS[uploadState] : STATUS_LABELS[status]
}

export function formatDepth(depthFt: number): string {
  const feet = Number(Math.abs(depthFt).toFixed(1))
  if (feet === 0) {
    return 'at the surface'
  }

  return depthFt > 0 ? `${feet} ft under` : `${feet} ft above water`
}

/** The second line of a hazard's list row. */
export function formatHazardSummary(hazard: LocalHazard, now: Date): string {
  if (hazard.uploadState || hazard.status === 'hidden') {
    return formatHazardStatus(hazard)
  }
  if (hazard.status === 'gone') {
    return `Marked gone by ${hazard.goneCount}`
  }
  if (hazard.confirmCount > 0) {
    return `Confirmed by ${hazard.confirmCount} · ${formatAge(hazard.lastConfirmedAt ?? hazard.observedAt, now)}`
  }

  return hazard.source ? `From ${hazard.source}` : `Reported ${formatAge(hazard.observedAt, now)}`
}

export function formatHazardShareText(hazard: LocalHazard): string {
  return compact([
    `${HAZARD_TYPE_NAMES[hazard.type]} at ${formatPosition(hazard)} (${formatDecimalPosition(hazard)})`,
    hazard.note,
    'Shared from Covewatch. Not for navigation.'
  ]).join('\n')
}
