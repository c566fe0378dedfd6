import type { AppDependencies } from '@/types/dependencies'
import type { AppServices } from '@/types/services'
import { PRIVATE_QUERY_KEY } from '@constants/queryKeys'
import { createOpenApiClient } from '@infrastructure/api/createOpenApiClient'
import { createPackApi } from '@infrastructure/api/createPackApi'
import { createTanStackQueryClient } from '@infrastructure/api/createTanStackQueryClient'
import { seedQueriesFromPacks } from '@infrastructure/api/seedQueriesFromPacks'
import { sendAction } from '@infrastructure/api/sendAction'
import { createPackReader } from '@infrastructure/files/createPackReader'
import { removeInputBackups } from '@stores/inputBackups'
import { createStores } from './createStores'
import { deleteUnusedPhotos } from './deleteUnusedPhotos'

/** Builds the stores and clients on the services that the entry point chose. */
export function createAppDependencies(services: AppServices): AppDependencies {
  const { apiUrl, connectivity, errorReporter, photoStorage } = services
  const stores = createStores(services)
  const { catchRepository, offlineLakeRepository, sessionRepository, subscriptionStore } = stores
  const api = createOpenApiClient({ ...services, sessionRepository })
  const packReader = createPackReader(services.packStorage, errorReporter)
  const queryClient = createTanStackQueryClient(connectivity, errorReporter)
  seedQueriesFromPacks({ offlineLakeRepository, packReader, queryClient })
  deleteUnusedPhotos(services)

  return {
    ...services,
    ...stores,
    api,
    billing: services.createBilling({ api, apiUrl, getToken: () => sessionRepository.getState().token }),
    clearPrivateCaches: () => {
      queryClient.removeQueries({ queryKey: PRIVATE_QUERY_KEY })
      subscriptionStore.clearSubscription()
      catchRepository.clearCatches()
      services.clearFileCaches().catch(errorReporter.captureError)
    },
    deleteUnusedPhotos: () => deleteUnusedPhotos(services),
    packApi: createPackApi({ ...services, sessionRepository }),
    packReader,
    queryClient,
    removeInputBackups: () => removeInputBackups(services.storage),
    sendAction: action => sendAction({ ...stores, api, photoStorage, queryClient }, action)
  }
}
