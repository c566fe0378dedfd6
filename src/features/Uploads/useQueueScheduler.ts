import { startQueueScheduler } from '@domain/useCases/queue/startQueueScheduler'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect } from 'react'
import { AppState } from 'react-native'

export function useQueueScheduler(): void {
  const dependencies = useDependencies()

  useEffect(() => {
    const scheduler = startQueueScheduler(dependencies)
    const appStateSubscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        scheduler.startNewRound()
      }
    })
    // A weak signal that recovers raises no connectivity event; a sync that succeeds again shows it.
    const unsubscribeFromSyncs = dependencies.mapStore.subscribe((state, previousState) => {
      if (previousState.isServerUnreachable && !state.isServerUnreachable) {
        scheduler.startNewRound()
      }
    })

    return () => {
      appStateSubscription.remove()
      unsubscribeFromSyncs()
      scheduler.stop()
    }
  }, [dependencies])
}
