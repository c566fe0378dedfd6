import { findCurrentCautions, isForecastOutdated, type Forecast } from '@domain/entities/Forecast'
import { getTimestampMs } from '@domain/entities/LocalTime'
import { formatRemainingTimeRange } from '@domain/formatting/formatLocalTime'
import { formatCaution } from '@domain/formatting/formatWeather'
import { FORECAST_UNAVAILABLE_TEXT } from '@features/Conditions/ForecastUnavailable'
import { formatAge, formatShortAge } from '@utils/formatAge'
import { router } from 'expo-router'
import compact from 'lodash/compact'
import sortBy from 'lodash/sortBy'
import uniq from 'lodash/uniq'
import CloudLightning from 'lucide-react-native/icons/cloud-lightning'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Wind from 'lucide-react-native/icons/wind'
import type { MapNotice } from './MapNotice'

const VIEW_ACTION = { label: 'View', onPress: () => router.navigate('/lake?tab=conditions') }

/** An outage gets a notice when there is no caution, because no notice would read as calm weather. */
export function buildWeatherNotices(forecast: Forecast | null, isOutage: boolean, now: Date): MapNotice[] {
  const cautionNotices = forecast ? buildCautionNotices(forecast, now) : []
  if (cautionNotices.length > 0 || !isOutage) {
    return cautionNotices
  }

  const title = forecast ? formatOutdatedAge(forecast, now) : FORECAST_UNAVAILABLE_TEXT

  return title ? [{ action: VIEW_ACTION, icon: CloudOff, title, tone: 'info' }] : []
}

/** In time order. The first caution and the most severe one get a line, and the latter names the kinds of the rest. */
function buildCautionNotices(forecast: Forecast, now: Date): MapNotice[] {
  const cautionsBySeverity = findCurrentCautions(forecast.cautions, now)
  const [mostSevereCaution] = cautionsBySeverity
  const cautions = sortBy(cautionsBySeverity, ({ start }) => getTimestampMs(start))
  const secondaryCautions = cautions.slice(1).filter(caution => caution !== mostSevereCaution)
  const ageText = formatOutdatedAge(forecast, now)
  const suffix = compact([
    uniq(secondaryCautions.map(({ kind }) => `+\u00A0${kind}`)).join(' '),
    ageText && `${formatShortAge(forecast.fetchedAt.utc, now)} old`
  ]).join(' · ')

  return cautions.map(caution => ({
    ...(caution === mostSevereCaution && { action: VIEW_ACTION, suffix }),
    description: compact([formatRemainingTimeRange(caution, now), ageText, 'Check official warnings.']).join('. '),
    icon: caution.kind === 'thunder' ? CloudLightning : Wind,
    isSecondary: secondaryCautions.includes(caution),
    title: formatCaution(caution, now),
    tone: 'warning'
  }))
}

function formatOutdatedAge(forecast: Forecast, now: Date): string | undefined {
  return isForecastOutdated(forecast, now) ? `Forecast saved ${formatAge(forecast.fetchedAt.utc, now)}` : undefined
}
