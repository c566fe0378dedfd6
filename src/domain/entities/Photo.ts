import { z } from 'zod'

/** `path` is a `PhotoStorage` path; `url` is relative to the API's origin. */
export const photoSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('local'), path: z.string() }),
  z.object({ isPrivate: z.boolean(), kind: z.literal('uploaded'), url: z.string() })
])

export type Photo = z.infer<typeof photoSchema>

export type LocalPhoto = Extract<Photo, { kind: 'local' }>
