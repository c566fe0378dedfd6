import { enqueueDeletion } from '../queue/enqueueDeletion'
import { removeCatchDrafts, type RemoveCatchDraftsDependencies } from './removeCatchDrafts'

export function deleteCatch(dependencies: RemoveCatchDraftsDependencies, userId: string, catchId: string): void {
  enqueueDeletion(dependencies, userId, { kind: 'deleteCatch', payload: null, recordId: catchId })
  removeCatchDrafts(dependencies, draft => draft.id === catchId)
}
