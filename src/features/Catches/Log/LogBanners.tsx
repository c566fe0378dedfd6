import { Banner } from '@components/States/Banner'
import { StaleDataBanner } from '@components/States/StaleDataBanner'
import { SessionExpiredBanner } from '@features/SignIn/SessionExpiredBanner'
import { useDependencies } from '@hooks/useDependencies'
import { useIsSessionExpired, useUser } from '@hooks/useSession'
import { router, useIsFocused } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { CatchLimitBanner } from '../CatchLimitBanner'
import type { CatchSync } from '../hooks/useCatchSync'

type LogBannersProps = { catchCount: number; sync: CatchSync }

export function LogBanners({ catchCount, sync }: LogBannersProps): ReactNode {
  const { catchDraftRepository } = useDependencies()
  const user = useUser()
  const isFocused = useIsFocused()
  const isSessionExpired = useIsSessionExpired()
  const draftId = useStore(
    catchDraftRepository,
    ({ draftsById }) => Object.values(draftsById).find(draft => draft.userId === user?.id)?.id
  )
  const hasLog = sync.isDownloaded || catchCount > 0

  return (
    <>
      {draftId && isFocused && (
        <Banner
          action={{ label: 'Finish', onPress: () => router.navigate(`/catches/${draftId}/edit`) }}
          icon={Pencil}
          title="You have an unfinished catch"
          tone="info"
        />
      )}
      {hasLog && (isSessionExpired ? <SessionExpiredBanner /> : <StaleDataBanner query={sync} />)}
      <CatchLimitBanner catchCount={catchCount} />
    </>
  )
}
