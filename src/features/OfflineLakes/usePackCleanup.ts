import { removeUnusablePacks } from '@domain/useCases/offlineLakes/removeUnusablePacks'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect } from 'react'

export function usePackCleanup(): void {
  const dependencies = useDependencies()

  useEffect(() => {
    try {
      removeUnusablePacks(dependencies)
    } catch (error) {
      // A file that cannot be deleted must not keep the app from starting.
      dependencies.errorReporter.captureError(error)
    }
  }, [dependencies])
}
