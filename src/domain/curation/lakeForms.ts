import { parseDecimal } from '@utils/parseDecimal'
import { z } from 'zod'
import { buildOptionalSchema, buildTextSchema, levelSchema, offsetSchema } from './fieldSchemas'

const MAX_READING_AGE_HOURS = 720
const READING_AGE_MESSAGE = `Enter a number of hours from 0 to ${MAX_READING_AGE_HOURS}`

export const lakeDetailsFormSchema = z.object({
  name: buildTextSchema(100).min(1, 'Enter the lake’s name'),
  normalPoolFt: buildOptionalSchema(levelSchema),
  region: buildTextSchema(100).min(1, 'Enter a state or region'),
  supported: z.boolean()
})

export const gaugeFormSchema = z.object({
  datumOffsetFt: buildOptionalSchema(offsetSchema).transform(offsetFt => offsetFt ?? 0),
  parameterCode: z
    .string()
    .trim()
    .regex(/^\d{5}$/, 'Enter the 5-digit code, like 72020'),
  siteId: z
    .string()
    .transform(normalizeSiteId)
    .pipe(z.string().regex(/^[A-Z\d]{2,10}-[A-Za-z\d]{1,30}$/, 'Enter the site number, like 10337000')),
  // Null for a site with one series, and empty until one of several is chosen.
  timeSeriesId: z.string().min(1, 'Choose the sensor that measures the lake').nullable()
})

export type GaugeFormValues = z.input<typeof gaugeFormSchema>
export type GaugeSubmission = z.output<typeof gaugeFormSchema>

export const manualLevelFormSchema = z.object({
  ageHours: buildOptionalSchema(
    z
      .string()
      .transform(parseDecimal)
      .pipe(z.number(READING_AGE_MESSAGE).min(0, READING_AGE_MESSAGE).max(MAX_READING_AGE_HOURS, READING_AGE_MESSAGE))
  ),
  levelFt: levelSchema,
  source: buildTextSchema(60).min(2, 'Enter who measured it')
})

/** "10337000" and "usgs 10337000" become "USGS-10337000". */
function normalizeSiteId(text: string): string {
  return text
    .trim()
    .replace(/^\d+$/, 'USGS-$&')
    .replace(/^([a-z][a-z\d]+)[\s–-]+/i, (_match, agency: string) => `${agency.toUpperCase()}-`)
}
