import { buildCatchFromActions } from '@domain/entities/applyCatchActions'
import { createEditDraft } from '@domain/entities/CatchDraft'
import { useCatch } from '@hooks/useCatch'
import { useDependencies } from '@hooks/useDependencies'
import { usePendingActions } from '@hooks/usePendingActions'
import { useUser } from '@hooks/useSession'
import { useState, type ReactNode } from 'react'
import { MissingCatchScreen } from '../MissingCatchScreen'
import { CatchEditor } from './CatchEditor'

type EditCatchScreenProps = { catchId: string }

/** Resumes the stored draft with `catchId`, which can be of a new catch, or starts one from the log or the queue. */
export function EditCatchScreen({ catchId }: EditCatchScreenProps): ReactNode {
  const { catchDraftRepository } = useDependencies()
  const user = useUser()
  const actions = usePendingActions().filter(({ recordId }) => recordId === catchId)
  const loggedCatch = useCatch(catchId) ?? buildCatchFromActions(actions)
  const [draft, setDraft] = useState(() => catchDraftRepository.listDrafts().find(({ id }) => id === catchId))
  if (!draft && loggedCatch && user) {
    setDraft(createEditDraft(loggedCatch, user.id))
  }

  return draft && draft.userId === user?.id ? <CatchEditor draft={draft} /> : <MissingCatchScreen />
}
