import type { ApiSchemas } from '@/types/api'
import { parseDecimal } from '@utils/parseDecimal'
import round from 'lodash/round'
import { z } from 'zod'
import type { UploadState } from './LocalRecord'

export type FuelType = ApiSchemas['FuelType']

/** A report as screens show it. One that has not been uploaded has an `uploadState` and no `staleAt`. */
export type LocalFuelReport = Omit<ApiSchemas['MarinaFuelReport'], 'flagCount' | 'staleAt'> & {
  staleAt?: string
  uploadState?: UploadState
}

export type FuelReportFields = Pick<LocalFuelReport, 'fuelType' | 'pricePerGal' | 'reportedAt'>

export const FUEL_TYPES = ['regular', 'premium', 'ethanol_free', 'diesel'] as const satisfies FuelType[]

const MIN_PRICE_PER_GAL = 1
const MAX_PRICE_PER_GAL = 15
const PRICE_DECIMAL_COUNT = 3
const MAX_CURRENT_REPORT_AGE_MS = 14 * 86_400_000
const MIN_REPORT_INTERVAL_MS = 6 * 3_600_000

const priceSchema = z
  .string()
  .transform(text => parseDecimal(text.replace(/^\s*\$/, '')))
  .pipe(
    z
      .number('Enter the price per gallon, like 4.59')
      .refine(
        price => price >= MIN_PRICE_PER_GAL && price <= MAX_PRICE_PER_GAL,
        `Enter a price between $${MIN_PRICE_PER_GAL.toFixed(2)} and $${MAX_PRICE_PER_GAL.toFixed(2)}`
      )
      .refine(price => round(price, PRICE_DECIMAL_COUNT) === price, `Use at most ${PRICE_DECIMAL_COUNT} decimal places`)
  )

export const fuelFormSchema = z.object({ fuelType: z.enum(FUEL_TYPES), pricePerGal: priceSchema })

export type FuelFormValues = z.input<typeof fuelFormSchema>
export type FuelSubmission = z.output<typeof fuelFormSchema>

export function isFuelReportStale({ reportedAt, staleAt }: LocalFuelReport, now: Date): boolean {
  return now.getTime() > (staleAt ? Date.parse(staleAt) : Date.parse(reportedAt) + MAX_CURRENT_REPORT_AGE_MS)
}

/** Whether the server would refuse `fields` because of `report`, which is for the same marina. */
export function isConflictingReport(report: LocalFuelReport, userId: string, fields: FuelReportFields): boolean {
  return (
    report.authorId === userId &&
    report.fuelType === fields.fuelType &&
    report.uploadState !== 'failed' &&
    Math.abs(Date.parse(report.reportedAt) - Date.parse(fields.reportedAt)) < MIN_REPORT_INTERVAL_MS
  )
}
