import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { DiscardSheet } from '@components/Sheets/DiscardSheet'
import type { LocalHazard } from '@domain/entities/Hazard'
import { hasUserInput, type HazardDraft, type HazardSubmission } from '@domain/entities/HazardDraft'
import { findDuplicateHazard } from '@domain/entities/HazardIndex'
import { reportHazard } from '@domain/useCases/hazards/reportHazard'
import { NotFoundScreen } from '@features/Shell/NotFoundScreen'
import { useDependencies } from '@hooks/useDependencies'
import { useDiscardGuard } from '@hooks/useDiscardGuard'
import { useUser } from '@hooks/useSession'
import { useStoredDraft } from '@hooks/useStoredDraft'
import { useToast } from '@hooks/useToast'
import { router, useNavigation, type Href } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useVote } from '../Detail/useVote'
import { DuplicateSheet } from './DuplicateSheet'
import { HazardForm } from './HazardForm'
import { useHazardForm } from './useHazardForm'

type ReportHazardScreenProps = { draftId: string }

export function ReportHazardScreen({ draftId }: ReportHazardScreenProps): ReactNode {
  const { hazardDraftRepository } = useDependencies()
  const [draft] = useState(() =>
    hazardDraftRepository.listDrafts().find(({ id, savedValues }) => id === draftId && !savedValues)
  )

  return draft ? <DraftEditor draft={draft} /> : <NotFoundScreen />
}

type DraftEditorProps = { draft: HazardDraft }

function DraftEditor({ draft }: DraftEditorProps): ReactNode {
  const dependencies = useDependencies()
  const user = useUser()
  const navigation = useNavigation()
  const castVote = useVote()
  const { saveWithToast } = useToast()
  const form = useHazardForm(draft.values)
  const hasInput = useWatch({ compute: hasUserInput, control: form.control })
  const photo = useWatch({ control: form.control, name: 'photo' })
  const guard = useDiscardGuard(hasInput && !draft.isMarked)
  const [duplicate, setDuplicate] = useState<{ hazard: LocalHazard; submission: HazardSubmission }>()
  const { hazardDraftRepository } = dependencies
  const storedDraft = useStoredDraft({ draft, draftRepository: hazardDraftRepository, subscribe: form.subscribe })

  // An empty draft closes without a prompt and is removed, unless it holds the position of a mark.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!draft.isMarked && !hasInput) {
          storedDraft.removeDraft()
        }
      }),
    [draft, hasInput, navigation, storedDraft]
  )

  function closeDraft(nextHref?: Href): void {
    setDuplicate(undefined)
    storedDraft.removeDraft()
    guard.closeScreen(nextHref)
  }

  function saveReport(userId: string, submission: HazardSubmission): void {
    const message = dependencies.connectivity.isOnline() ? 'Report saved. Thank you!' : 'Report saved on your phone'
    if (saveWithToast(() => reportHazard(dependencies, userId, draft, submission), message)) {
      closeDraft()
    }
  }

  function submitReport(submission: HazardSubmission): void {
    const hazard = findDuplicateHazard(dependencies.hazardIndexStore.getState(), submission.fields)
    if (!user) {
      router.navigate('/sign-in')
    } else if (hazard && hazard.id !== draft.id) {
      setDuplicate({ hazard, submission })
    } else {
      saveReport(user.id, submission)
    }
  }

  return (
    <Screen background="surface">
      <ScreenHeader isModal title="Report a hazard" />
      <HazardForm
        displayedPhoto={photo}
        form={form}
        hazardId={draft.id}
        isMarked={draft.isMarked}
        onSubmit={submitReport}
        submitLabel={user ? 'Submit report' : 'Sign in to submit'}
      />
      {duplicate && user && (
        <DuplicateSheet
          hasDetails={hasDetails(duplicate.submission)}
          hazard={duplicate.hazard}
          isOwn={duplicate.hazard.authorId === user.id}
          onClose={() => setDuplicate(undefined)}
          onConfirm={() => castVote(duplicate.hazard.id, 'confirm') && closeDraft()}
          onEdit={() => closeDraft(`/hazards/${duplicate.hazard.id}/edit`)}
          onReport={() => saveReport(user.id, duplicate.submission)}
          position={duplicate.submission.fields}
        />
      )}
      <DiscardSheet
        guard={guard}
        message="It hasn’t been submitted, so other boaters won’t see it."
        onDiscard={closeDraft}
        recordNoun="report"
      />
    </Screen>
  )
}

function hasDetails({ fields, photo }: HazardSubmission): boolean {
  return fields.note !== null || fields.depthFt !== null || photo !== null
}
