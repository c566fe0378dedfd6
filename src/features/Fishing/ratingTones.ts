import type { Tone } from '@components/States/tones'
import type { FishingRating } from '@domain/entities/Fishing'

/** A poor rating is neutral, because amber and red mean danger. */
export const RATING_TONES: Record<FishingRating, Tone> = {
  excellent: 'success',
  fair: 'neutral',
  good: 'success',
  poor: 'neutral'
}
