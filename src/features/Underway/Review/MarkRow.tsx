import { AppText } from '@components/AppText'
import { IconButton } from '@components/Buttons/IconButton'
import { Touchable } from '@components/Buttons/Touchable'
import { HazardIcon } from '@components/HazardIcon'
import { Row } from '@components/Layout/Row'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { SPACING } from '@constants/theme'
import type { HazardDraft } from '@domain/entities/HazardDraft'
import { formatMarkTime } from '@domain/underway/formatUnderway'
import { removeDrafts } from '@domain/useCases/drafts/removeDrafts'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { useUser } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import { router } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

type MarkRowProps = { draft: HazardDraft }

export function MarkRow({ draft }: MarkRowProps): ReactNode {
  const dependencies = useDependencies()
  const user = useUser()
  const now = useNow()
  const { saveWithToast } = useToast()
  const [isPromptOpen, setIsPromptOpen] = useState(false)

  function removeDraft(): void {
    setIsPromptOpen(false)
    removeDrafts(dependencies, user?.id, dependencies.hazardDraftRepository, ({ id }) => id === draft.id)
  }

  return (
    <Row
      style={styles.row}
      trailing={
        <IconButton color="textMuted" icon={Trash} label="Discard this mark" onPress={() => setIsPromptOpen(true)} />
      }
    >
      <Touchable onPress={() => router.navigate(`/report/${draft.id}`)}>
        <Row leading={<HazardIcon size={42} type={draft.values.type} />} style={styles.summary}>
          <AppText variant="bodyStrong">{formatMarkTime(draft.observedAt, now)}</AppText>
          <AppText color="primary" variant="captionStrong">
            {draft.values.positionSource.kind === 'unreliable' ? 'Check the pin and add details' : 'Add details'}
          </AppText>
        </Row>
      </Touchable>
      {isPromptOpen && (
        <ConfirmSheet
          cancelLabel="Keep it"
          confirmLabel="Discard mark"
          message="Its position will be lost, and other boaters won’t see it."
          onCancel={() => setIsPromptOpen(false)}
          onConfirm={() => saveWithToast(removeDraft, 'Mark discarded')}
          title="Discard this mark?"
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { gap: 0, marginRight: -SPACING.md },
  summary: { paddingVertical: SPACING.md }
})
