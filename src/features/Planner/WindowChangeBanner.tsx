import { Banner, type BannerProps } from '@components/States/Banner'
import { getRemainingComparison, getSavedWindow, hasWindowLostHours, type DayPlan } from '@domain/entities/DayPlan'
import { isForecastOutdated } from '@domain/entities/Forecast'
import { formatPlanWindow, WINDOW_CHANGE_TITLES } from '@domain/formatting/formatDayPlan'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'

type WindowChangeBannerProps = Pick<BannerProps, 'action'> & { now: Date; plan: DayPlan }

export function WindowChangeBanner({ action, now, plan }: WindowChangeBannerProps): ReactNode {
  const comparison = getRemainingComparison(plan, now)
  if (!comparison || comparison.change === 'unchanged') {
    return null
  }

  const forecastLabel = isForecastOutdated(comparison, now) ? 'Last known' : 'Latest'

  return (
    <Banner
      action={action}
      description={`Saved: ${formatPlanWindow(getSavedWindow(plan))}\n${forecastLabel}: ${formatPlanWindow(comparison.currentBestWindow)}`}
      icon={CalendarClock}
      title={WINDOW_CHANGE_TITLES[comparison.change]}
      tone={hasWindowLostHours(comparison) ? 'warning' : 'info'}
    />
  )
}
