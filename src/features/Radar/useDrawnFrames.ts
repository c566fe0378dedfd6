import type { RadarFrame } from '@domain/entities/Radar'
import { useEffect, useState } from 'react'

// Google Maps fades a loaded tile in.
const TILE_FADE_DURATION_MS = 300

/**
 * The selected frame, together with the last loaded one until the selected one has loaded. A phone draws nothing of a
 * new overlay until its tiles arrive, which would read as no rain.
 */
export function useDrawnFrames(frames: RadarFrame[], selectedId: string | undefined, isLoaded: boolean): RadarFrame[] {
  const [loadedId, setLoadedId] = useState<string>()
  if (loadedId && !selectedId) {
    setLoadedId(undefined)
  }

  useEffect(() => {
    if (!isLoaded) {
      return undefined
    }

    const timeoutId = setTimeout(() => setLoadedId(selectedId), TILE_FADE_DURATION_MS)

    return () => clearTimeout(timeoutId)
  }, [isLoaded, selectedId])

  return frames.filter(({ id }) => id === selectedId || id === loadedId)
}
