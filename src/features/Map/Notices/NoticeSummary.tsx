import { ModalSheet } from '@components/Sheets/ModalSheet'
import { Banner } from '@components/States/Banner'
import compact from 'lodash/compact'
import { useState, type ReactNode } from 'react'
import type { MapNotice } from './MapNotice'
import { NoticeCard } from './NoticeCard'

type NoticeSummaryProps = { notices: MapNotice[] }

/** A card of the notices' titles, which opens a sheet with the rest. */
export function NoticeSummary({ notices }: NoticeSummaryProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  if (notices.length === 0) {
    // Otherwise the next notice would open the sheet by itself.
    if (isSheetOpen) {
      setIsSheetOpen(false)
    }

    return null
  }

  return (
    <>
      <NoticeCard
        accessibilityLabel={compact(notices.flatMap(({ description, title }) => [title, description])).join('\n')}
        notices={notices.filter(notice => !notice.isSecondary)}
        onPress={() => setIsSheetOpen(true)}
        tone={notices.some(notice => notice.tone === 'warning') ? 'warning' : 'info'}
      />
      {isSheetOpen && <NoticeSheet notices={notices} onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}

type NoticeSheetProps = NoticeSummaryProps & { onClose: () => void }

function NoticeSheet({ notices, onClose }: NoticeSheetProps): ReactNode {
  function runAction(onPress: () => void): void {
    onClose()
    onPress()
  }

  return (
    <ModalSheet onClose={onClose} title="Notices">
      {notices.map(({ action, ...notice }) => (
        <Banner
          action={action && { label: action.label, onPress: () => runAction(action.onPress) }}
          key={notice.title}
          {...notice}
        />
      ))}
    </ModalSheet>
  )
}
