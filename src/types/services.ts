import type { ApiClient } from '@domain/services/ApiClient'
import type { Billing } from '@domain/services/Billing'
import type { Connectivity } from '@domain/services/Connectivity'
import type { ErrorReporter } from '@domain/services/ErrorReporter'
import type { KeyValueStorage } from '@domain/services/KeyValueStorage'
import type { LocationProvider } from '@domain/services/LocationProvider'
import type { PackStorage } from '@domain/services/PackStorage'
import type { PhotoPicker } from '@domain/services/PhotoPicker'
import type { PhotoStorage } from '@domain/services/PhotoStorage'
import type { PushNotifications } from '@domain/services/PushNotifications'
import type { TokenStorage } from '@domain/services/TokenStorage'
import type { ComponentType } from 'react'
import type { DateTimePickerProps } from './dateTimePicker'
import type { MapViewProps } from './map'

/** A text file. Android chooses the receiving apps by `mimeType`, and iOS by `uniformTypeIdentifier`. */
export type SharedFile = { content: string; mimeType: string; name: string; uniformTypeIdentifier: string }

export type BillingContext = { api: ApiClient; apiUrl: string; getToken: () => string | null }

/** Everything that an entry point chooses and passes to `registerApp`. */
export type AppServices = {
  /** The server's origin, without the `/v1` prefix or a trailing slash. */
  apiUrl: string
  appVersion: string
  /** Deletes cached photos and exported files, which can be private. */
  clearFileCaches: () => Promise<void>
  connectivity: Connectivity
  createBilling: (context: BillingContext) => Billing
  createUuid: () => string
  createWebSocket: (url: string) => WebSocket
  DateTimePicker: ComponentType<DateTimePickerProps>
  errorReporter: ErrorReporter
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>
  locationProvider: LocationProvider
  MapView: ComponentType<MapViewProps>
  now: () => Date
  openAppSettings: () => Promise<void>
  packStorage: PackStorage
  photoPicker: PhotoPicker
  photoStorage: PhotoStorage
  pushNotifications: PushNotifications
  shareFile: (file: SharedFile) => Promise<void>
  shareText: (text: string) => Promise<void>
  storage: KeyValueStorage
  tokenStorage: TokenStorage
}
