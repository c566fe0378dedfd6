import { parseDecimal } from '@utils/parseDecimal'
import isEqual from 'lodash/isEqual'
import { z } from 'zod'
import { getHazardPhoto, HAZARD_TYPES, MAX_DEPTH_FT, MAX_NOTE_LENGTH, MIN_DEPTH_FT, type LocalHazard } from './Hazard'
import { isFixReliable, type LocationFix } from './LocationFix'
import { buildNoteSchema } from './Note'
import { photoSchema } from './Photo'
import { positionSchema } from './Position'

const FEET_SUFFIX_PATTERN = /(ft\.?|feet|foot|['’])\s*$/i

const depthSchema = z.object({ isAboveWater: z.boolean(), text: z.string() }).transform((depth, context) => {
  if (depth.text.trim() === '') {
    return null
  }

  const feet = parseDecimal(depth.text.replace(FEET_SUFFIX_PATTERN, ''))
  const maxFeet = depth.isAboveWater ? -MIN_DEPTH_FT : MAX_DEPTH_FT
  if (feet === null || feet < 0 || feet > maxFeet) {
    context.addIssue({ code: 'custom', message: `Enter a number of feet from 0 to ${maxFeet}, like 2.5` })

    return z.NEVER
  }

  return depth.isAboveWater && feet > 0 ? -feet : feet
})

const positionSourceSchema = z.union([
  z.object({ accuracyMeters: z.number(), kind: z.literal('gps') }),
  z.object({ kind: z.enum(['unreliable', 'mapCenter', 'manual']) })
])

export const hazardFormSchema = z
  .object({
    depth: depthSchema,
    isPickingPhoto: z.boolean(),
    note: buildNoteSchema(MAX_NOTE_LENGTH),
    photo: photoSchema.nullable(),
    position: positionSchema,
    positionSource: positionSourceSchema,
    type: z
      .enum(HAZARD_TYPES)
      .nullable()
      .pipe(z.enum(HAZARD_TYPES, { error: 'Choose what kind of hazard it is' }))
  })
  .transform(({ depth, note, photo, position, type }) => ({
    fields: { depthFt: depth, lat: position.lat, lng: position.lng, note: note || null, type },
    photo
  }))

export type HazardFormValues = z.input<typeof hazardFormSchema>

export type HazardSubmission = z.output<typeof hazardFormSchema>

export type PositionSource = z.infer<typeof positionSourceSchema>

/** An unsubmitted report or edit. `id` is the hazard's id, and so the `clientId` of a new one. */
export type HazardDraft = {
  id: string
  /** Set by "Mark hazard here". Its position cannot be captured again, so only the user removes such a draft. */
  isMarked?: boolean
  observedAt: string
  /** The values of the hazard that is being edited. A new report has none. */
  savedValues?: HazardFormValues
  /** Null for a guest's draft, which whoever signs in next can finish. */
  userId: string | null
  values: HazardFormValues
}

export function hasUserInput({ depth, note, photo, type }: HazardFormValues): boolean {
  return type !== null || photo !== null || note.trim() !== '' || depth.text.trim() !== ''
}

export function getHazardFormValues(hazard: LocalHazard): HazardFormValues {
  const { depthFt, lat, lng, note, type } = hazard

  return {
    depth: { isAboveWater: depthFt !== null && depthFt < 0, text: depthFt === null ? '' : String(Math.abs(depthFt)) },
    isPickingPhoto: false,
    note: note ?? '',
    photo: getHazardPhoto(hazard),
    position: { lat, lng },
    positionSource: { kind: 'manual' },
    type
  }
}

export function createHazardEditDraft(hazard: LocalHazard): HazardDraft {
  const values = getHazardFormValues(hazard)

  return { id: hazard.id, observedAt: hazard.observedAt, savedValues: values, userId: hazard.authorId, values }
}

export function hasUnsavedChanges({ savedValues }: HazardDraft, values: HazardFormValues): boolean {
  return !isEqual(values, savedValues)
}

export function getFixPositionSource(fix: LocationFix, now: Date): PositionSource {
  return fix.accuracyMeters !== null && isFixReliable(fix, now)
    ? { accuracyMeters: fix.accuracyMeters, kind: 'gps' }
    : { kind: 'unreliable' }
}
