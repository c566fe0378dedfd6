import type { AppStores } from '@/types/dependencies'
import type { AppServices } from '@/types/services'
import { invalidatePack } from '@domain/useCases/offlineLakes/removeUnusablePacks'
import { createCatchStore } from '@stores/catchStore'
import { createCatchDraftStore, createHazardDraftStore } from '@stores/draftStore'
import { createHazardIndexStore } from '@stores/hazardIndexStore'
import { createHazardStore } from '@stores/hazardStore'
import { createLakeStore } from '@stores/lakeStore'
import { createLocationStore } from '@stores/locationStore'
import { createMapStore } from '@stores/mapStore'
import { createOfflineLakeStore } from '@stores/offlineLakeStore'
import { createPackDownloadStore } from '@stores/packDownloadStore'
import { createPendingActionStore } from '@stores/pendingActionStore'
import { createPlanDraftStore } from '@stores/planDraftStore'
import { createSessionStore } from '@stores/sessionStore'
import { createSettingsStore } from '@stores/settingsStore'
import { createSubscriptionStore } from '@stores/subscriptionStore'
import { createToastStore } from '@stores/toastStore'

const UNREADABLE_INPUT_MESSAGE = 'Some unsent reports or drafts on this phone couldn’t be read.'

export function createStores({
  errorReporter,
  storage,
  tokenStorage
}: Pick<AppServices, 'errorReporter' | 'storage' | 'tokenStorage'>): AppStores {
  const offlineLakeRepository = createOfflineLakeStore(storage, errorReporter.captureError)
  const toastStore = createToastStore()

  // A pack keeps its hazards and its boundary in their stores, and is incomplete without them.
  function handleLakeReadError(error: Error, lakeId?: string): void {
    errorReporter.captureError(error)
    if (lakeId) {
      invalidatePack({ offlineLakeRepository }, lakeId)
    }
  }

  function handleInputReadError(error: Error): void {
    errorReporter.captureError(error)
    toastStore.setState({ toast: { message: UNREADABLE_INPUT_MESSAGE, tone: 'error' } })
  }

  const hazardRepository = createHazardStore(storage, handleLakeReadError)
  const pendingActionRepository = createPendingActionStore(storage, handleInputReadError)
  const sessionRepository = createSessionStore(storage, tokenStorage, errorReporter.captureError)

  return {
    catchDraftRepository: createCatchDraftStore(storage, handleInputReadError),
    catchRepository: createCatchStore(storage, errorReporter.captureError),
    hazardDraftRepository: createHazardDraftStore(storage, handleInputReadError),
    hazardIndexStore: createHazardIndexStore(hazardRepository, pendingActionRepository, sessionRepository),
    hazardRepository,
    lakeRepository: createLakeStore(storage, handleLakeReadError),
    locationStore: createLocationStore(),
    mapStore: createMapStore(),
    offlineLakeRepository,
    packDownloadRepository: createPackDownloadStore(),
    pendingActionRepository,
    planDraftStore: createPlanDraftStore(storage, sessionRepository, handleInputReadError),
    sessionRepository,
    settingsStore: createSettingsStore(storage, errorReporter.captureError),
    subscriptionStore: createSubscriptionStore(storage, errorReporter.captureError),
    toastStore
  }
}
