import { HAZARD_TYPES } from '@domain/entities/Hazard'
import type { ActionRequest, PendingAction } from '@domain/entities/PendingAction'
import { positionSchema } from '@domain/entities/Position'
import { z } from 'zod'

// These schemas check only what screens dereference. A stricter one could set aside input that the server accepts.
const objectSchema = z.object({})
const hazardPayloadSchema = z.object({ fields: positionSchema.extend({ type: z.enum(HAZARD_TYPES) }) })
const photoPayloadSchema = z.object({ photoPath: z.string() })

const actionSchema = z.object({
  attempts: z.number(),
  id: z.string(),
  nextAttemptAtMs: z.number(),
  recordId: z.string(),
  userId: z.string()
})

const PAYLOAD_SCHEMAS: Record<ActionRequest['kind'], z.ZodType> = {
  createCatch: z.object({ fields: z.object({ speciesName: z.string() }) }),
  createFuelReport: z.object({ fields: z.object({ pricePerGal: z.number() }), marina: objectSchema }),
  createHazard: hazardPayloadSchema,
  deleteCatch: z.null(),
  deleteCatchPhoto: z.null(),
  deleteHazard: z.null(),
  deleteHazardPhoto: z.null(),
  flagFuelReport: z.object({ marina: objectSchema }),
  updateCatch: z.object({ changes: objectSchema, fields: objectSchema }),
  updateHazard: hazardPayloadSchema,
  uploadCatchPhoto: photoPayloadSchema,
  uploadHazardPhoto: photoPayloadSchema,
  voteOnHazard: z.object({ voteKind: z.enum(['confirm', 'gone', 'flag']) })
}

const catchDraftSchema = z.object({
  id: z.string(),
  values: z.object({ lengthText: z.string(), note: z.string(), speciesName: z.string(), weightText: z.string() })
})

const hazardDraftSchema = z.object({
  id: z.string(),
  values: z.object({ depth: z.object({ text: z.string() }), note: z.string(), position: positionSchema })
})

export function isValidAction(action: PendingAction): boolean {
  return (
    actionSchema.safeParse(action).success &&
    action.kind in PAYLOAD_SCHEMAS &&
    PAYLOAD_SCHEMAS[action.kind].safeParse(action.payload).success
  )
}

export function isValidCatchDraft(draft: unknown): boolean {
  return catchDraftSchema.safeParse(draft).success
}

export function isValidHazardDraft(draft: unknown): boolean {
  return hazardDraftSchema.safeParse(draft).success
}
