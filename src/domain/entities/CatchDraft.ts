import { countCodePoints } from '@utils/countCodePoints'
import { parseDecimal } from '@utils/parseDecimal'
import { pickChangedFields } from '@utils/pickChangedFields'
import dayjs from 'dayjs'
import isEqual from 'lodash/isEqual'
import { z } from 'zod'
import { getCatchPhoto, getCatchPosition, type CatchFields, type LocalCatch } from './Catch'
import type { FishIdReference } from './FishId'
import type { Lake } from './Lake'
import { buildNoteSchema } from './Note'
import { photoSchema, type Photo } from './Photo'
import { doBoundsIntersect, getBoundsAround, positionSchema, type Position } from './Position'

export const MAX_CATCH_NOTE_LENGTH = 1000

const MAX_LENGTH_IN = 100
const MAX_WEIGHT_LB = 200
const MAX_SPECIES_NAME_LENGTH = 80
const MAX_LAKE_DISTANCE_METERS = 200
const INCHES_SUFFIX_PATTERN = /(in\.?|inch|inches|["”])\s*$/i
const POUNDS_SUFFIX_PATTERN = /(lbs?\.?|pounds?)\s*$/i

export type CatchFormValues = {
  caughtAt: string
  /** True while the photo sheet is open. A restored draft with this set was interrupted by the system's picker. */
  isPickingPhoto: boolean
  lake: { id: string; name: string } | null
  lengthText: string
  note: string
  photo: Photo | null
  position: Position | null
  speciesName: string
  weightText: string
}

export type CatchSubmission = { fields: CatchFields; photo: Photo | null }

/** An unsaved form. `id` is the catch's id, and so the `clientId` of a new one. */
export type CatchDraft = {
  fishId: FishIdReference | null
  id: string
  /** The values of the catch that is being edited, or null for a new catch. */
  savedValues: CatchFormValues | null
  userId: string
  values: CatchFormValues
}

export function buildCatchFormSchema(now: () => Date): z.ZodType<CatchSubmission, CatchFormValues> {
  return z
    .object({
      caughtAt: z
        .string()
        .refine(time => !dayjs(time).isAfter(now(), 'minute'), 'Choose a time that isn’t in the future'),
      isPickingPhoto: z.boolean(),
      lake: z.object({ id: z.string(), name: z.string() }).nullable(),
      lengthText: buildMeasurementSchema(MAX_LENGTH_IN, 'inches', INCHES_SUFFIX_PATTERN),
      note: buildNoteSchema(MAX_CATCH_NOTE_LENGTH),
      photo: photoSchema.nullable(),
      position: positionSchema.nullable(),
      speciesName: z
        .string()
        .trim()
        .min(1, 'Enter the species')
        .refine(
          name => countCodePoints(name) <= MAX_SPECIES_NAME_LENGTH,
          `Keep the name to ${MAX_SPECIES_NAME_LENGTH} characters`
        ),
      weightText: buildMeasurementSchema(MAX_WEIGHT_LB, 'pounds', POUNDS_SUFFIX_PATTERN)
    })
    .transform(
      ({ caughtAt, lake, lengthText: lengthIn, note, photo, position, speciesName, weightText: weightLb }) => ({
        fields: {
          caughtAt,
          lakeId: lake?.id ?? null,
          lakeName: lake?.name ?? null,
          lat: position?.lat ?? null,
          lengthIn,
          lng: position?.lng ?? null,
          note: note || null,
          speciesName,
          weightLb
        },
        photo
      })
    )
}

function buildMeasurementSchema(
  maxValue: number,
  unitName: string,
  unitSuffixPattern: RegExp
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null
    }

    const value = parseDecimal(text.replace(unitSuffixPattern, ''))
    if (value === null || value < 0 || value > maxValue) {
      context.addIssue({ code: 'custom', message: `Enter 0 to ${maxValue} ${unitName}` })

      return z.NEVER
    }

    return value
  })
}

export function createEditDraft(loggedCatch: LocalCatch, userId: string): CatchDraft {
  const { caughtAt, id, lakeId, lakeName, lengthIn, note, speciesName, weightLb } = loggedCatch
  const values = {
    caughtAt,
    isPickingPhoto: false,
    lake: lakeId && lakeName ? { id: lakeId, name: lakeName } : null,
    lengthText: String(lengthIn ?? ''),
    note: note ?? '',
    photo: getCatchPhoto(loggedCatch),
    position: getCatchPosition(loggedCatch),
    speciesName,
    weightText: String(weightLb ?? '')
  }

  return { fishId: null, id, savedValues: values, userId, values }
}

/** Returns the `fields` that differ from `savedValues`. A lake and a position each change as a whole. */
export function getCatchChanges(savedValues: CatchFormValues, fields: CatchFields): Partial<CatchFields> {
  const { lakeId, lakeName, lat, lng, ...independentFields } = fields
  const changes = pickChangedFields(independentFields, {
    caughtAt: savedValues.caughtAt,
    lengthIn: savedValues.lengthText ? Number(savedValues.lengthText) : null,
    note: savedValues.note || null,
    speciesName: savedValues.speciesName,
    weightLb: savedValues.weightText ? Number(savedValues.weightText) : null
  })

  return {
    ...changes,
    ...(lakeId !== (savedValues.lake?.id ?? null) && { lakeId, lakeName }),
    ...(!isEqual(getCatchPosition(fields), savedValues.position) && { lat, lng })
  }
}

/** Whether a form keeps `position` when the user changes its lake to `lake`. */
export function isPositionNearLake(position: Position, lake: Lake): boolean {
  return doBoundsIntersect(lake.bounds, getBoundsAround(position, MAX_LAKE_DISTANCE_METERS))
}

/** The time, lake and position of a new catch are prefilled, so they alone are not input. */
export function hasUnsavedInput({ savedValues }: CatchDraft, values: CatchFormValues): boolean {
  if (savedValues) {
    return !isEqual(values, savedValues)
  }

  const texts = [values.speciesName, values.lengthText, values.weightText, values.note]

  return values.isPickingPhoto || values.photo !== null || texts.some(text => text.trim() !== '')
}
