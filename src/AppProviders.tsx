import type { AppDependencies } from '@/types/dependencies'
import { PreferredThemeProvider } from '@components/PreferredThemeProvider'
import { DependenciesContext } from '@hooks/useDependencies'
import { createQueryPersistOptions } from '@infrastructure/api/createQueryPersistOptions'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { useState, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'

type AppProvidersProps = {
  children: ReactNode
  dependencies: AppDependencies
}

export function AppProviders({ children, dependencies }: AppProvidersProps): ReactNode {
  const [persistOptions] = useState(() => createQueryPersistOptions(dependencies))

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
