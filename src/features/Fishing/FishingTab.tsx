import { CardSkeleton } from '@components/States/CardSkeleton'
import { EmptyState } from '@components/States/EmptyState'
import { ErrorState } from '@components/States/ErrorState'
import { getRemainingFishingOutlook } from '@domain/entities/Fishing'
import { findCurrentCautions } from '@domain/entities/Forecast'
import type { Lake } from '@domain/entities/Lake'
import { CautionBanner } from '@features/Conditions/CautionBanner'
import { ForecastAgeBanner } from '@features/Conditions/ForecastAgeBanner'
import { ForecastFooter } from '@features/Conditions/ForecastFooter'
import { ForecastUnavailable } from '@features/Conditions/ForecastUnavailable'
import { ZonesCard } from '@features/Zones/ZonesCard'
import { useNow } from '@hooks/useNow'
import { useProAccess } from '@hooks/useProAccess'
import { router } from 'expo-router'
import Fish from 'lucide-react-native/icons/fish'
import type { ReactNode } from 'react'
import { GuideCards } from './GuideCards'
import { OutlookCard } from './OutlookCard'
import { useFishing } from './useFishing'
import { WindowsCard } from './WindowsCard'

type FishingTabProps = { lake: Lake }

export function FishingTab({ lake }: FishingTabProps): ReactNode {
  const now = useNow()
  const { isPro } = useProAccess()
  const { fishing, query } = useFishing(lake.id)
  const isSupported = fishing ? fishing.guide !== null : lake.supported

  if (!isSupported) {
    return (
      <EmptyState
        action={{ label: 'See conditions', onPress: () => router.setParams({ tab: 'conditions' }) }}
        description="You can still see its hazards, weather and marinas."
        icon={Fish}
        title="Fishing data not yet available for this lake"
      />
    )
  }
  if (!fishing?.guide) {
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <CardSkeleton bodyHeights={[170, 110]} />
    )
  }

  const outlook = fishing.outlook && getRemainingFishingOutlook(fishing.outlook, now, isPro)

  return (
    <>
      {!outlook && query.isFetching && <CardSkeleton bodyHeights={[40]} />}
      {!outlook && !query.isFetching && <ForecastUnavailable error={query.error} isCompact onRetry={query.refetch} />}
      {outlook && (
        <>
          <CautionBanner cautions={findCurrentCautions(outlook.cautions, now)} now={now} />
          <ForecastAgeBanner forecast={outlook} now={now} query={query} />
          <OutlookCard currentHour={outlook.hours[0]} />
          <WindowsCard now={now} outlook={outlook} />
        </>
      )}
      <GuideCards guide={fishing.guide} now={now} />
      <ZonesCard lake={lake} />
      {outlook && <ForecastFooter forecast={outlook} />}
    </>
  )
}
