import { removeActions, type QueueWriteDependencies } from '../queue/enqueueActions'
import type { SignOutDependencies } from './signOut'

export type DeleteAccountDependencies = QueueWriteDependencies & SignOutDependencies

/** Nothing is removed from the phone until the server has deleted the account. */
export async function deleteAccount(dependencies: DeleteAccountDependencies, userId: string): Promise<void> {
  await dependencies.api.DELETE('/v1/me')
  removeActions(dependencies, userId, () => true)
  await dependencies.sessionRepository.clearSession()
  dependencies.clearPrivateCaches()
}
