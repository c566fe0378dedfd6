import { createEditDraft } from '@domain/entities/CatchDraft'
import { useCatch } from '@hooks/useCatch'
import { useDependencies } from '@hooks/useDependencies'
import { useUser } from '@hooks/useSession'
import { useState, type ReactNode } from 'react'
import { MissingCatchScreen } from '../MissingCatchScreen'
import { CatchEditor } from './CatchEditor'

type EditCatchScreenProps = { catchId: string }

/** Resumes the stored draft with `catchId`, which can be of a new catch, or starts one from the log. */
export function EditCatchScreen({ catchId }: EditCatchScreenProps): ReactNode {
  const { catchDraftRepository } = useDependencies()
  const user = useUser()
  const loggedCatch = useCatch(catchId)
  const [draft, setDraft] = useState(() => catchDraftRepository.getState().draftsById[catchId])
  if (!draft && loggedCatch && user) {
    setDraft(createEditDraft(loggedCatch, user.id))
  }

  return draft && draft.userId === user?.id ? <CatchEditor draft={draft} /> : <MissingCatchScreen />
}
