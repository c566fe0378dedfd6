import {
  isFuelReportStale,
  type FuelReportFields,
  type FuelType,
  type LocalFuelReport
} from '@domain/entities/FuelReport'
import { formatAge } from '@utils/formatAge'
import compact from 'lodash/compact'
import upperFirst from 'lodash/upperFirst'
import { UPLOAD_STATE_LABELS } from './formatHazard'

export const FUEL_TYPE_NAMES: Record<FuelType, string> = {
  diesel: 'Diesel',
  ethanol_free: 'Ethanol-free',
  premium: 'Premium',
  regular: 'Regular'
}

/** "$4.50", or "$4.599" for a price with a tenth of a cent. */
export function formatFuelPrice(pricePerGal: number): string {
  return `$${pricePerGal.toFixed(3).replace(/0$/, '')}`
}

/** "Diesel at $4.55/gal". */
export function formatFuelOffer({ fuelType, pricePerGal }: FuelReportFields): string {
  return `${FUEL_TYPE_NAMES[fuelType]} at ${formatFuelPrice(pricePerGal)}/gal`
}

/** The report's age, with each reason to doubt it. */
export function formatFuelReportSummary(report: LocalFuelReport, now: Date): string {
  return upperFirst(
    compact([
      report.uploadState && UPLOAD_STATE_LABELS[report.uploadState],
      report.status === 'hidden' && 'Under review',
      formatAge(report.reportedAt, now),
      isFuelReportStale(report, now) && 'may have changed',
      report.isFlaggedByMe && 'you flagged this'
    ]).join(' · ')
  )
}
