import type { CatchDraft } from '@domain/entities/CatchDraft'
import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { ApiClient } from '@domain/services/ApiClient'
import type { Billing } from '@domain/services/Billing'
import type { PackApi } from '@domain/services/PackApi'
import type { PackReader } from '@domain/services/PackReader'
import type { QueueDependencies } from '@domain/useCases/queue/processPendingActions'
import type { CatchStore } from '@stores/catchStore'
import type { DraftStore } from '@stores/draftStore'
import type { HazardIndexStore } from '@stores/hazardIndexStore'
import type { HazardStore } from '@stores/hazardStore'
import type { LakeStore } from '@stores/lakeStore'
import type { LocationStore } from '@stores/locationStore'
import type { MapStore } from '@stores/mapStore'
import type { OfflineLakeStore } from '@stores/offlineLakeStore'
import type { PackDownloadStore } from '@stores/packDownloadStore'
import type { PendingActionStore } from '@stores/pendingActionStore'
import type { PlanDraftStore } from '@stores/planDraftStore'
import type { SessionStore } from '@stores/sessionStore'
import type { SettingsStore } from '@stores/settingsStore'
import type { SubscriptionStore } from '@stores/subscriptionStore'
import type { ToastStore } from '@stores/toastStore'
import type { QueryClient } from '@tanstack/react-query'
import type { AppServices } from './services'

/** A store that implements a repository has that name. */
export type AppStores = {
  catchDraftRepository: DraftStore<CatchDraft>
  catchRepository: CatchStore
  hazardDraftRepository: DraftStore<HazardDraft>
  hazardIndexStore: HazardIndexStore
  hazardRepository: HazardStore
  lakeRepository: LakeStore
  locationStore: LocationStore
  mapStore: MapStore
  offlineLakeRepository: OfflineLakeStore
  packDownloadRepository: PackDownloadStore
  pendingActionRepository: PendingActionStore
  planDraftStore: PlanDraftStore
  sessionRepository: SessionStore
  settingsStore: SettingsStore
  subscriptionStore: SubscriptionStore
  toastStore: ToastStore
}

/** Satisfies the dependencies type of every use case. */
export type AppDependencies = AppServices &
  AppStores & {
    api: ApiClient
    billing: Billing
    clearPrivateCaches: () => void
    deleteUnusedPhotos: () => void
    packApi: PackApi
    packReader: PackReader
    queryClient: QueryClient
    removeInputBackups: () => void
    sendAction: QueueDependencies['sendAction']
  }
