import { countCodePoints } from '@utils/countCodePoints'
import { parseDecimal } from '@utils/parseDecimal'
import { z } from 'zod'

const MIN_LEVEL_FT = -1500
const MAX_LEVEL_FT = 21_000

export const levelSchema = buildFeetSchema(MIN_LEVEL_FT, MAX_LEVEL_FT, '1250.5')

export const offsetSchema = buildFeetSchema(-MAX_LEVEL_FT, MAX_LEVEL_FT, '6220 or -1.5')

export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer`)
}

/** Blank text becomes null. Other text must pass `schema`. */
export function buildOptionalSchema(schema: z.ZodType<number, string>): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable())
}

function buildFeetSchema(minFt: number, maxFt: number, example: string): z.ZodType<number, string> {
  const rangeMessage = `Enter a number from ${minFt} to ${maxFt}`

  return z
    .string()
    .transform(parseFeet)
    .pipe(z.number(`Enter feet without commas, like ${example}`).min(minFt, rangeMessage).max(maxFt, rangeMessage))
}

/** Also accepts a unit, a plus sign, a typographic minus, and a thousands comma that a decimal point disambiguates. */
function parseFeet(text: string): number | null {
  return parseDecimal(
    text
      .trim()
      .replace(/(ft\.?|feet|['’])$/i, '')
      .replace(/^\+\s*(?=[\d.,])/, '')
      .replace(/^[-−–]\s*/, '-')
      .replace(/^(-?\d{1,2}),(\d{3}\.)/, '$1$2')
  )
}
