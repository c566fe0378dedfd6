import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { IconTile } from '@components/IconTile'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { Banner } from '@components/States/Banner'
import { deleteAccount } from '@domain/useCases/session/deleteAccount'
import { RenewalWarning } from '@features/Subscription/RenewalWarning'
import { useDependencies } from '@hooks/useDependencies'
import { usePendingActions } from '@hooks/usePendingActions'
import { useUser } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import { useMutation } from '@tanstack/react-query'
import { formatCount } from '@utils/formatCount'
import { router } from 'expo-router'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import MapPin from 'lucide-react-native/icons/map-pin'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'

export function DeleteAccountScreen(): ReactNode {
  const dependencies = useDependencies()
  const user = useUser()
  const pendingCount = usePendingActions().length
  const { showError, showSuccess } = useToast()
  const [isPromptOpen, setIsPromptOpen] = useState(false)
  const deletion = useMutation({
    mutationFn: (userId: string) => deleteAccount(dependencies, userId),
    onError: showError,
    onSettled: () => setIsPromptOpen(false),
    onSuccess: () => showSuccess('Your account has been deleted')
  })

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <ScrollBody footer={<Button label="Delete my account" onPress={() => setIsPromptOpen(true)} variant="danger" />}>
        <RenewalWarning />
        {pendingCount > 0 && (
          <Banner
            action={{ label: 'Review', onPress: () => router.navigate('/uploads') }}
            icon={CloudUpload}
            title={`${formatCount(pendingCount, 'waiting upload')} will be discarded`}
            tone="warning"
          />
        )}
        <Card>
          <Row leading={<IconTile icon={Trash} tone="danger" />}>
            <AppText role="heading" variant="heading">
              Deleted for good
            </AppText>
          </Row>
          <AppText color="textMuted">
            Your email, name and day plans, and your catches and fish IDs with their photos. To keep your log, export it
            from Catches first.
          </AppText>
        </Card>
        <Card>
          <Row leading={<IconTile icon={MapPin} />}>
            <AppText role="heading" variant="heading">
              Stays on the map
            </AppText>
          </Row>
          <AppText color="textMuted">
            Your hazard reports, hazard photos, votes and fuel prices, with no link to you. Other boaters rely on them.
          </AppText>
        </Card>
      </ScrollBody>
      {isPromptOpen && user && (
        <ConfirmSheet
          cancelLabel="Keep my account"
          confirmLabel="Delete for good"
          isLoading={deletion.isPending}
          message={`The account for ${user.email} will be deleted. This can’t be undone.`}
          onCancel={() => setIsPromptOpen(false)}
          onConfirm={() => deletion.mutate(user.id)}
          title="Delete your account?"
        />
      )}
    </Screen>
  )
}
