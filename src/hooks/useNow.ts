import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useDependencies } from './useDependencies'

const DEFAULT_INTERVAL_MS = 30_000

/** The current time, refreshed every `intervalMs` and on return to the foreground, so displayed ages keep growing. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const { now } = useDependencies()
  const [currentTime, setCurrentTime] = useState(now)

  useEffect(() => {
    const refreshTime = (): void => setCurrentTime(now())
    const timer = setInterval(refreshTime, intervalMs)
    const subscription = AppState.addEventListener('change', refreshTime)

    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [intervalMs, now])

  return currentTime
}
