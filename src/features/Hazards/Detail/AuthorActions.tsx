import { EditDeleteButtons } from '@components/Buttons/EditDeleteButtons'
import { deleteHazard } from '@domain/useCases/hazards/deleteHazard'
import { useDependencies } from '@hooks/useDependencies'
import type { ReactNode } from 'react'

type AuthorActionsProps = { hazardId: string; userId: string }

export function AuthorActions({ hazardId, userId }: AuthorActionsProps): ReactNode {
  const dependencies = useDependencies()

  return (
    <EditDeleteButtons
      deleteWarning="Other boaters will no longer see this hazard."
      editHref={`/hazards/${hazardId}/edit`}
      onDelete={() => deleteHazard(dependencies, userId, hazardId)}
      recordNoun="report"
    />
  )
}
