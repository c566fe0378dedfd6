import type { KeyValueStorage } from '@domain/services/KeyValueStorage'

const USER_INPUT_KEYS = ['catchDrafts', 'hazardDrafts', 'pendingActions'] as const

export type UserInputKey = (typeof USER_INPUT_KEYS)[number]

/** Copies the value to `unreadable.<key>.<index>`, after any earlier backups. */
export function backUpInput(storage: KeyValueStorage, key: UserInputKey): void {
  storage.set(getBackupKey(key, listBackupKeys(storage, key).length), storage.getString(key) ?? '')
}

export function removeInputBackups(storage: KeyValueStorage): void {
  for (const backupKey of USER_INPUT_KEYS.flatMap(key => listBackupKeys(storage, key))) {
    storage.remove(backupKey)
  }
}

/** The stored text of every user's queue and drafts, and of their backups. */
export function listInputTexts(storage: KeyValueStorage): string[] {
  return USER_INPUT_KEYS.flatMap(key => [key, ...listBackupKeys(storage, key)]).map(key => storage.getString(key) ?? '')
}

function listBackupKeys(storage: KeyValueStorage, key: UserInputKey): string[] {
  const backupKeys: string[] = []
  while (storage.getString(getBackupKey(key, backupKeys.length)) !== undefined) {
    backupKeys.push(getBackupKey(key, backupKeys.length))
  }

  return backupKeys
}

function getBackupKey(key: UserInputKey, index: number): string {
  return `unreadable.${key}.${index}`
}
