import type { AppServices } from '@/types/services'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'
import { AppProviders } from './AppProviders'

const routeContext = require.context('./app')

/** `overlay` is drawn above every screen, inside the providers. */
export function registerApp(services: AppServices, overlay?: ReactNode): void {
  preventAutoHideAsync().catch(services.errorReporter.captureError)

  registerRootComponent(() => (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {overlay}
    </AppProviders>
  ))
}
