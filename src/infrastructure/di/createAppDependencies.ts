import type { AppDependencies } from '@/types/dependencies'
import type { AppServices } from '@/types/services'
import { PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { createOpenApiClient } from '@infrastructure/api/createOpenApiClient'
import { createPackApi } from '@infrastructure/api/createPackApi'
import { createTanStackQueryClient } from '@infrastructure/api/createTanStackQueryClient'
import { seedQueriesFromPacks } from '@infrastructure/api/seedQueriesFromPacks'
import { sendAction } from '@infrastructure/api/sendAction'
import { createPackReader } from '@infrastructure/files/createPackReader'
import { createCatchStore } from '@stores/catchStore'
import { createDraftStore } from '@stores/draftStore'
import { createHazardIndexStore } from '@stores/hazardIndexStore'
import { createHazardStore } from '@stores/hazardStore'
import { createLakeStore } from '@stores/lakeStore'
import { createLocationStore } from '@stores/locationStore'
import { createMapStore } from '@stores/mapStore'
import { createOfflineLakeStore } from '@stores/offlineLakeStore'
import { createPackDownloadStore } from '@stores/packDownloadStore'
import { createPendingActionStore } from '@stores/pendingActionStore'
import { createSessionStore } from '@stores/sessionStore'
import { createSettingsStore } from '@stores/settingsStore'
import { createSubscriptionStore } from '@stores/subscriptionStore'
import { createToastStore } from '@stores/toastStore'

/** Builds the stores and clients on the services that the entry point chose. */
export function createAppDependencies(services: AppServices): AppDependencies {
  const { apiUrl, connectivity, errorReporter, photoStorage, storage, tokenStorage } = services
  const catchRepository = createCatchStore(storage)
  const hazardRepository = createHazardStore(storage)
  const offlineLakeRepository = createOfflineLakeStore(storage)
  const packReader = createPackReader(services.packStorage, errorReporter)
  const pendingActionRepository = createPendingActionStore(storage)
  const sessionRepository = createSessionStore(storage, tokenStorage)
  const subscriptionStore = createSubscriptionStore(storage)
  const api = createOpenApiClient({ ...services, sessionRepository })
  const queryClient = createTanStackQueryClient(connectivity, errorReporter)
  seedQueriesFromPacks({ offlineLakeRepository, packReader, queryClient })

  return {
    ...services,
    api,
    billing: services.createBilling({ api, apiUrl, getToken: () => sessionRepository.getState().token }),
    catchDraftRepository: createDraftStore(storage, { key: 'catchDrafts', version: 1 }),
    catchRepository,
    clearPrivateCaches: () => {
      queryClient.removeQueries({ queryKey: PRIVATE_QUERY_KEY })
      subscriptionStore.clearSubscription()
      catchRepository.clearCatches()
      services.clearFileCaches().catch(errorReporter.captureError)
    },
    hazardDraftRepository: createDraftStore(storage, { key: 'hazardDrafts', version: 1 }),
    hazardIndexStore: createHazardIndexStore(hazardRepository, pendingActionRepository, sessionRepository),
    hazardRepository,
    lakeRepository: createLakeStore(storage),
    locationStore: createLocationStore(),
    mapStore: createMapStore(),
    offlineLakeRepository,
    packApi: createPackApi({ ...services, sessionRepository }),
    packDownloadRepository: createPackDownloadStore(),
    packReader,
    pendingActionRepository,
    queryClient,
    sendAction: action =>
      sendAction({ api, catchRepository, hazardRepository, photoStorage, queryClient, sessionRepository }, action),
    sessionRepository,
    settingsStore: createSettingsStore(storage),
    subscriptionStore,
    toastStore: createToastStore()
  }
}
