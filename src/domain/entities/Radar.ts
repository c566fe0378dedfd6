import type { ApiSchemas } from '@/types/api'

export type RadarFrame = ApiSchemas['RadarFrame']
export type RadarFramePage = ApiSchemas['RadarFramePage']

/** Why the overlay is dropped. A blank or old overlay would read as no rain. */
export type RadarFailure = 'offline' | 'requestFailed' | 'stale'

export function isRadarStale({ staleAt }: RadarFramePage, now: Date): boolean {
  return now.getTime() >= Date.parse(staleAt)
}

/** The index of the frame `frameId`, or of the newest frame when `frames` does not contain it. */
export function findFrameIndex(frames: RadarFrame[], frameId: string | undefined): number {
  const index = frames.findIndex(frame => frame.id === frameId)

  return index === -1 ? frames.length - 1 : index
}
