import { isActionFailed } from '@domain/entities/PendingAction'
import { getDraftHref } from '@features/Hazards/Report/getDraftHref'
import { useHazardDrafts } from '@hooks/useHazardDrafts'
import { usePendingActions } from '@hooks/usePendingActions'
import { useIsSessionExpired } from '@hooks/useSession'
import { formatCount } from '@utils/formatCount'
import { router, useIsFocused, type Href } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import LogIn from 'lucide-react-native/icons/log-in'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import type { MapNotice } from './MapNotice'
import { NoticeCard } from './NoticeCard'

/** Shows the most urgent reason why something that the user entered has not reached the server. */
export function UnsentWorkNotice(): ReactNode {
  const notice = useUnsentWorkNotice()

  return (
    notice && (
      <NoticeCard
        accessibilityLabel={`${notice.title}. ${notice.actionLabel}`}
        actionLabel={notice.actionLabel}
        notices={[notice]}
        onPress={() => router.navigate(notice.href)}
        tone={notice.tone}
      />
    )
  )
}

function useUnsentWorkNotice(): (MapNotice & { actionLabel: string; href: Href }) | null {
  const actions = usePendingActions()
  const isSessionExpired = useIsSessionExpired()
  const isFocused = useIsFocused()
  const { formDrafts, markedDrafts } = useHazardDrafts()
  const [draft] = formDrafts
  const failedCount = actions.filter(isActionFailed).length

  if (isSessionExpired && actions.length > 0) {
    return { actionLabel: 'Sign in', href: '/sign-in', icon: LogIn, title: 'Signed out – uploads paused', tone: 'info' }
  }
  if (failedCount > 0) {
    const title = `${formatCount(failedCount, 'item')} not uploaded`

    return { actionLabel: 'Review', href: '/uploads', icon: CircleAlert, title, tone: 'danger' }
  }
  if (isFocused && (draft || markedDrafts.length > 0)) {
    return {
      actionLabel: 'Finish',
      href: draft ? getDraftHref(draft) : '/marked-hazards',
      icon: Pencil,
      title: draft ? 'You have an unfinished report' : `${formatCount(markedDrafts.length, 'marked hazard')} to report`,
      tone: 'info'
    }
  }

  return null
}
