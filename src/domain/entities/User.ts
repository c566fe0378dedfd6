import type { ApiSchemas } from '@/types/api'
import { countCodePoints } from '@utils/countCodePoints'
import { z } from 'zod'

/** Without `authSubject`, which the stored user can lack. */
export type User = Omit<ApiSchemas['User'], 'authSubject'>

export type Session = Omit<ApiSchemas['Session'], 'user'> & { user: User }

const MIN_DISPLAY_NAME_LENGTH = 2
const MAX_DISPLAY_NAME_LENGTH = 30

export const displayNameSchema = z
  .string()
  .trim()
  .refine(
    name => countCodePoints(name) >= MIN_DISPLAY_NAME_LENGTH && countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH,
    `Use ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters`
  )
