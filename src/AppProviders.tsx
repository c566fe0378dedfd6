import type { AppServices } from '@/types/services'
import { PreferredThemeProvider } from '@components/PreferredThemeProvider'
import { DependenciesContext } from '@hooks/useDependencies'
import { createQueryPersistOptions } from '@infrastructure/api/createTanStackQueryClient'
import { createAppDependencies } from '@infrastructure/di/createAppDependencies'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useState, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

type AppProvidersProps = {
  children: ReactNode
  services: AppServices
}

export function AppProviders({ children, services }: AppProvidersProps): ReactNode {
  const [dependencies] = useState(() => createAppDependencies(services))
  const [persistOptions] = useState(() => createQueryPersistOptions(services))

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DependenciesContext value={dependencies}>
          <PersistQueryClientProvider client={dependencies.queryClient} persistOptions={persistOptions}>
            <PreferredThemeProvider>{children}</PreferredThemeProvider>
          </PersistQueryClientProvider>
        </DependenciesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
