import { startQueueScheduler } from '@domain/useCases/queue/startQueueScheduler'
import { useDependencies } from '@hooks/useDependencies'
import { useEffect } from 'react'
import { AppState } from 'react-native'

export function useQueueScheduler(): void {
  const dependencies = useDependencies()

  useEffect(() => {
    const scheduler = startQueueScheduler(dependencies)
    const subscription = AppState.addEventListener('change', scheduler.reschedule)

    return () => {
      subscription.remove()
      scheduler.stop()
    }
  }, [dependencies])
}
