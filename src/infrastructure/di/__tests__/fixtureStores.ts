import { NOW } from '@domain/__tests__/builders'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import { createQueryPersistOptions } from '@infrastructure/api/createQueryPersistOptions'
import { QueryClient } from '@tanstack/react-query'
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client'
import mapValues from 'lodash/mapValues'
import { createMemoryStorage } from '../../../../dev/fakes/createMemoryStorage'
import { createStores } from '../createStores'
import storedValues from './storedValues.v1.json'

/** Holds one value of each format as version 1 wrote it, except those that `replacedValues` has. */
export function createFixtureStorage(replacedValues: Record<string, string> = {}): KeyValueStorage {
  const jsonByKey = { ...mapValues(storedValues, value => JSON.stringify(value)), ...replacedValues }

  return createMemoryStorage(new Map(Object.entries(jsonByKey)))
}

export function openStores(storage: KeyValueStorage) {
  const errorReporter = { captureError: jest.fn() }
  const tokenStorage = { deleteToken: jest.fn(), getToken: () => 'token-1', setToken: jest.fn() }

  return { ...createStores({ errorReporter, storage, tokenStorage }), errorReporter, storage }
}

export async function restoreQueryCache(storage: KeyValueStorage) {
  const errorReporter = { captureError: jest.fn() }
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  await persistQueryClientRestore({
    ...createQueryPersistOptions({ errorReporter, now: () => NOW, storage }),
    queryClient
  })

  return { errorReporter, queryClient }
}
