import type { ApiClient } from '@domain/services/ApiClient'
import type { Billing } from '@domain/services/Billing'
import type { Connectivity } from '@domain/services/Connectivity'
import type { ErrorReporter } from '@domain/services/ErrorReporter'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { LocationProvider } from '@domain/services/LocationProvider'
import type { PhotoPicker } from '@domain/services/PhotoPicker'
import type { PhotoStorage } from '@domain/services/PhotoStorage'
import type { TokenStorage } from '@domain/services/TokenStorage'
import type { ComponentType } from 'react'
import type { MapViewProps } from './map'

export type BillingContext = { api: ApiClient; apiUrl: string; getToken: () => string | null }

/** Everything that an entry point chooses and passes to `registerApp`. */
export type AppServices = {
  /** The server's origin, without the `/v1` prefix or a trailing slash. */
  apiUrl: string
  appVersion: string
  connectivity: Connectivity
  createBilling: (context: BillingContext) => Billing
  createUuid: () => string
  createWebSocket: (url: string) => WebSocket
  errorReporter: ErrorReporter
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>
  locationProvider: LocationProvider
  MapView: ComponentType<MapViewProps>
  now: () => Date
  openAppSettings: () => Promise<void>
  photoPicker: PhotoPicker
  photoStorage: PhotoStorage
  shareText: (text: string) => Promise<void>
  storage: KeyValueStorage
  tokenStorage: TokenStorage
}
