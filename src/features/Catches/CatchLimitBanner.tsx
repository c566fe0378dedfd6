import { Banner } from '@components/States/Banner'
import { FREE_CATCH_LIMIT, isCatchLimitReached } from '@domain/entities/Catch'
import { useProAccess } from '@hooks/useProAccess'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'

type CatchLimitBannerProps = { catchCount: number }

export function CatchLimitBanner({ catchCount }: CatchLimitBannerProps): ReactNode {
  const { isPro, openPaywall } = useProAccess()

  return (
    isCatchLimitReached(catchCount, isPro) && (
      <Banner
        action={{ label: 'Get Pro', onPress: () => openPaywall('catches') }}
        description={
          catchCount > FREE_CATCH_LIMIT
            ? `You keep every catch. New ones need Pro, or a log under ${FREE_CATCH_LIMIT}.`
            : `The free plan holds ${FREE_CATCH_LIMIT} catches.`
        }
        icon={Lock}
        title="Your log is full"
        tone="info"
      />
    )
  )
}
