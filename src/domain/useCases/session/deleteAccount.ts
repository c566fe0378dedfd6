import { removeCatchDrafts, type RemoveCatchDraftsDependencies } from '../catches/removeCatchDrafts'
import { removeActions } from '../queue/enqueueActions'
import type { SignOutDependencies } from './signOut'

export type DeleteAccountDependencies = RemoveCatchDraftsDependencies & SignOutDependencies

/** Nothing is removed from the phone until the server has deleted the account. */
export async function deleteAccount(dependencies: DeleteAccountDependencies, userId: string): Promise<void> {
  await dependencies.api.DELETE('/v1/me')
  removeActions(dependencies, userId, () => true)
  removeCatchDrafts(dependencies, draft => draft.userId === userId)
  await dependencies.sessionRepository.clearSession()
  dependencies.clearPrivateCaches()
}
