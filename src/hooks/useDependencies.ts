import type { AppDependencies } from '@/types/dependencies'
import { createContext, use } from 'react'

export const DependenciesContext = createContext<AppDependencies | null>(null)

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext)
  if (!dependencies) {
    throw new Error('useDependencies must be called inside AppProviders')
  }

  return dependencies
}
