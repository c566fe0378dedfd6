import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { Banner } from '@components/States/Banner'
import { EmptyState } from '@components/States/EmptyState'
import { SPACING } from '@constants/theme'
import { isCreateAction } from '@domain/entities/PendingAction'
import { discardAction } from '@domain/useCases/queue/discardAction'
import { SessionExpiredBanner } from '@features/SignIn/SessionExpiredBanner'
import { useDependencies } from '@hooks/useDependencies'
import { useIsOnline } from '@hooks/useIsOnline'
import { useNow } from '@hooks/useNow'
import { usePendingActions } from '@hooks/usePendingActions'
import { useIsSessionExpired } from '@hooks/useSession'
import { useToast } from '@hooks/useToast'
import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import CloudCheck from 'lucide-react-native/icons/cloud-check'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { UploadCard } from './UploadCard'

export function UploadsScreen(): ReactNode {
  const dependencies = useDependencies()
  const actions = usePendingActions()
  const now = useNow()
  const insets = useSafeAreaInsets()
  const { saveWithToast } = useToast()
  const [discardCandidateId, setDiscardCandidateId] = useState<string>()
  const discardCandidate = actions.find(action => action.id === discardCandidateId)

  return (
    <Screen>
      <ScreenHeader title="Uploads" />
      {actions.length > 0 ? (
        <FlashList
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg, paddingHorizontal: SPACING.lg }}
          data={actions}
          keyExtractor={action => action.id}
          ListHeaderComponent={<PauseReasonBanner />}
          renderItem={({ item }) => (
            <UploadCard action={item} now={now} onDiscard={() => setDiscardCandidateId(item.id)} />
          )}
        />
      ) : (
        <ScrollBody contentStyle={styles.centered}>
          <EmptyState
            action={{ label: 'Open the map', onPress: () => router.dismissTo('/') }}
            description="Anything you post without a signal waits here until it can be sent."
            icon={CloudCheck}
            title="Everything is uploaded"
          />
        </ScrollBody>
      )}
      {discardCandidate && (
        <ConfirmSheet
          cancelLabel="Keep it"
          confirmLabel="Discard upload"
          message={
            isCreateAction(discardCandidate)
              ? 'It will be deleted, along with its photo and any edits. This can’t be undone.'
              : 'This change won’t be sent. This can’t be undone.'
          }
          onCancel={() => setDiscardCandidateId(undefined)}
          onConfirm={() => saveWithToast(() => discardAction(dependencies, discardCandidate), 'Upload discarded')}
          title="Discard this upload?"
        />
      )}
    </Screen>
  )
}

function PauseReasonBanner(): ReactNode {
  const isOnline = useIsOnline()
  const isSessionExpired = useIsSessionExpired()

  if (isOnline && !isSessionExpired) {
    return null
  }

  return (
    <View style={styles.banner}>
      {isSessionExpired ? (
        <SessionExpiredBanner />
      ) : (
        <Banner
          description="These are saved on your phone and will upload when you’re back online with Covewatch open."
          icon={CloudOff}
          title="Waiting for a signal"
          tone="info"
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm },
  centered: { justifyContent: 'center' }
})
