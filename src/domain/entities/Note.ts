import { countCodePoints } from '@utils/countCodePoints'
import { z } from 'zod'

/** `maxLength` counts Unicode code points, as the server does. */
export function buildNoteSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(note => countCodePoints(note) <= maxLength, `Keep the note to ${maxLength} characters`)
}
