import type { Catch } from '@domain/entities/Catch'

export type CatchRepository = {
  /** The server's version of the stored log. Null before the first sync and after `saveChanges`. */
  getVersion: () => string | null
  /** Unordered. Returns the same array until the log changes. */
  listCatches: () => Catch[]
  markSynced: (version: string, syncedAt: Date) => void
  saveChanges: (changes: { records: Catch[]; removedIds: string[] }) => void
}
