import { ListRow } from '@components/Lists/ListRow'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { signOut } from '@domain/useCases/session/signOut'
import { useDependencies } from '@hooks/useDependencies'
import { usePendingActions } from '@hooks/usePendingActions'
import { useToast } from '@hooks/useToast'
import { formatCount } from '@utils/formatCount'
import LogOut from 'lucide-react-native/icons/log-out'
import { useState, type ReactNode } from 'react'

export function SignOutRow(): ReactNode {
  const dependencies = useDependencies()
  const pendingCount = usePendingActions().length
  const { showError } = useToast()
  const [isPromptOpen, setIsPromptOpen] = useState(false)

  return (
    <>
      <ListRow icon={LogOut} label="Sign out" onPress={() => setIsPromptOpen(true)} />
      {isPromptOpen && (
        <ConfirmSheet
          confirmLabel="Yes, sign out"
          confirmVariant="primary"
          message={
            pendingCount > 0
              ? `You have ${formatCount(pendingCount, 'upload')} waiting. Nothing is lost, but nothing is sent until you sign in again on this phone.`
              : 'You can keep using the map as a guest.'
          }
          onCancel={() => setIsPromptOpen(false)}
          onConfirm={() => signOut(dependencies).catch(showError)}
          title="Sign out?"
        />
      )}
    </>
  )
}
