import { EditDeleteButtons } from '@components/Buttons/EditDeleteButtons'
import { enqueueDeletion } from '@domain/useCases/queue/enqueueDeletion'
import { useDependencies } from '@hooks/useDependencies'
import type { ReactNode } from 'react'

type AuthorActionsProps = { hazardId: string; userId: string }

export function AuthorActions({ hazardId, userId }: AuthorActionsProps): ReactNode {
  const dependencies = useDependencies()

  return (
    <EditDeleteButtons
      deleteWarning="Other boaters will no longer see this hazard."
      editHref={`/hazards/${hazardId}/edit`}
      onDelete={() =>
        enqueueDeletion(dependencies, userId, { kind: 'deleteHazard', payload: null, recordId: hazardId })
      }
      recordNoun="report"
    />
  )
}
