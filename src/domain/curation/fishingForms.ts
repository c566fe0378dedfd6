import { z } from 'zod'
import { buildTextSchema } from './fieldSchemas'

export const MAX_TIP_COUNT = 30

const MAX_SPECIES_COUNT = 200

export const speciesIdsSchema = z.array(z.string()).max(MAX_SPECIES_COUNT, `Choose ${MAX_SPECIES_COUNT} fish or fewer`)

export const fishListFormSchema = z.object({ speciesIds: speciesIdsSchema })

export const clarityFormSchema = z.object({ clarity: z.enum(['clear', 'stained', 'muddy']).nullable() })

export const tipsFormSchema = z.object({ approaches: buildTipListSchema(280), baits: buildTipListSchema(80) })

export type TipsFormValues = z.input<typeof tipsFormSchema>
export type TipsSubmission = z.output<typeof tipsFormSchema>

/** Blank rows are dropped. */
function buildTipListSchema(maxLength: number): z.ZodType<string[], { text: string }[]> {
  return z
    .array(z.object({ text: buildTextSchema(maxLength) }))
    .transform(rows => rows.map(row => row.text).filter(text => text !== ''))
}
