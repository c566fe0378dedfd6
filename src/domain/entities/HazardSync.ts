const MAX_CURRENT_SYNC_AGE_MS = 600_000

/** Whether a screen must state the age of hazards that were last synced at `syncedAt`. */
export function isSyncOutdated(syncedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(syncedAt) >= MAX_CURRENT_SYNC_AGE_MS
}
