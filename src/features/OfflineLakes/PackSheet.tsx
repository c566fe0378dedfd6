import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { ConfirmPrompt } from '@components/Sheets/ConfirmSheet'
import { ModalSheet } from '@components/Sheets/ModalSheet'
import type { Lake } from '@domain/entities/Lake'
import { useProAccess } from '@hooks/useProAccess'
import Lock from 'lucide-react-native/icons/lock'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { DownloadButton } from './DownloadButton'
import { LimitBanner } from './LimitBanner'
import { PackSummary } from './PackSummary'
import { usePackActions } from './usePackActions'
import { useOfflineLakeCount, usePackState } from './usePackState'

const CONTENTS_TEXT = 'Shoreline, hazards, marinas, depths, fishing guide and last forecast'

type PackSheetProps = {
  /** Further list rows for the lake. */
  children?: ReactNode
  lake: Lake
  onClose: () => void
  onDownloadStart?: () => void
}

/** Downloads, updates or removes one lake's pack. */
export function PackSheet({ children, lake, onClose, onDownloadStart }: PackSheetProps): ReactNode {
  const state = usePackState(lake.id)
  const { removePack } = usePackActions(lake)
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)

  function removeAndClose(): void {
    removePack()
    onClose()
  }

  // Both branches render the same `ModalSheet`, because iOS cannot present a modal while it dismisses another.
  if (isConfirmingRemoval) {
    return (
      <ModalSheet onClose={onClose} title={`Remove ${lake.name}?`}>
        <ConfirmPrompt
          cancelLabel="Keep it"
          confirmLabel="Remove lake"
          message="You’ll need a signal and Covewatch Pro to download it again."
          onCancel={() => setIsConfirmingRemoval(false)}
          onConfirm={removeAndClose}
        />
      </ModalSheet>
    )
  }

  return (
    <ModalSheet onClose={onClose} title={lake.name}>
      <PackSummary
        description={CONTENTS_TEXT}
        lakeId={lake.id}
        state={state}
        title={state.offlineLake ? 'Saved on this phone' : 'Use it without a signal'}
      />
      <PackButtons
        lake={lake}
        onClose={onClose}
        onDownloadStart={onDownloadStart}
        onRemove={state.offlineLake ? () => setIsConfirmingRemoval(true) : removeAndClose}
      />
      {children && <View>{children}</View>}
    </ModalSheet>
  )
}

type PackButtonsProps = Omit<PackSheetProps, 'children'> & { onRemove: () => void }

function PackButtons({ lake, onClose, onDownloadStart, onRemove }: PackButtonsProps): ReactNode {
  const { download, failure, offlineLake } = usePackState(lake.id)
  const { cancelDownload, startDownload } = usePackActions(lake)
  const { isAtLimit } = useOfflineLakeCount()
  const { isPro } = useProAccess()

  function requestDownload(): void {
    if (isPro) {
      onDownloadStart?.()
    } else {
      // The sheet would cover the paywall.
      onClose()
    }
    startDownload()
  }

  if (download) {
    return <Button label="Cancel download" onPress={cancelDownload} variant="secondary" />
  }

  const isBlocked = isPro && isAtLimit && !offlineLake
  if (offlineLake || failure) {
    return (
      <>
        {isBlocked && <LimitBanner />}
        <ButtonRow>
          <Button icon={Trash} label="Remove" onPress={onRemove} variant="secondary" />
          {!isBlocked && (
            <Button icon={isPro ? RefreshCw : Lock} label={failure ? 'Retry' : 'Update'} onPress={requestDownload} />
          )}
        </ButtonRow>
      </>
    )
  }
  if (!isPro) {
    return <Button icon={Lock} label="Download with Pro" onPress={requestDownload} />
  }

  return isBlocked ? <LimitBanner /> : <DownloadButton lakeId={lake.id} onPress={requestDownload} />
}
