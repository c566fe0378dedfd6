import type { HourlyChartRow } from '@components/Charts/HourlyChart'
import type { ColorName } from '@constants/theme'
import { MAX_FISHING_SCORE, type FishingRating } from '@domain/entities/Fishing'
import { RATING_NAMES } from '@domain/formatting/formatFishing'

const PLOT_HEIGHT = 68

const BAR_COLORS: Record<FishingRating, ColorName> = {
  excellent: 'fishingExcellent',
  fair: 'controlBorder',
  good: 'fishingGood',
  poor: 'controlBorder'
}

export function buildFishingRow(
  label: string,
  hours: { rating: FishingRating | null; score: number | null }[]
): HourlyChartRow {
  return {
    domain: { max: MAX_FISHING_SCORE, min: 0 },
    height: PLOT_HEIGHT,
    label,
    readouts: hours.map(({ rating, score }) => (rating ? `${score} · ${RATING_NAMES[rating]}` : 'Not rated')),
    series: [
      {
        barColors: hours.map(({ rating }) => BAR_COLORS[rating ?? 'poor']),
        color: 'fishingGood',
        mark: 'bars',
        values: hours.map(hour => hour.score)
      }
    ]
  }
}
