import type { RadarFrame } from '@domain/entities/Radar'
import dayjs from 'dayjs'

/** In the phone's zone, because a frame covers every lake. */
export function formatFrameTime(frame: RadarFrame): string {
  return dayjs(frame.time).format('h:mm A')
}

/** Always in minutes, because "1 hour ago" would name six frames alike. */
export function formatFrameAge(frame: RadarFrame, now: Date): string {
  const ageMinutes = dayjs(now).diff(frame.time, 'minute')

  return ageMinutes < 1 ? 'just now' : `${ageMinutes} min ago`
}
