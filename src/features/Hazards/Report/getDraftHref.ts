import type { HazardDraft } from '@domain/entities/HazardDraft'
import type { Href } from 'expo-router'

/** The form that resumes the draft. */
export function getDraftHref({ id, savedValues }: HazardDraft): Href {
  return savedValues ? `/hazards/${id}/edit` : `/report/${id}`
}
