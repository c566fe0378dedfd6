import type { AppServices } from '@/types/services'
import { createAppDependencies } from '@infrastructure/di/createAppDependencies'
import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import { preventAutoHideAsync } from 'expo-splash-screen'
import type { ReactNode } from 'react'
import { AppProviders } from './AppProviders'

const routeContext = require.context('./app')

/** `overlay` is drawn above every screen, inside the providers. */
export function registerApp(services: AppServices, overlay?: ReactNode): void {
  preventAutoHideAsync().catch(services.errorReporter.captureError)

  // Android mounts the root component again when it recreates the activity. With a second set of stores, an upload or a
  // download still running on the first set would overwrite newer stored data.
  const dependencies = createAppDependencies(services)

  registerRootComponent(() => (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
      {overlay}
    </AppProviders>
  ))
}
