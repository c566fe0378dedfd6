import { AppText } from '@components/AppText'
import { Screen } from '@components/Layout/Screen'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { ListRow } from '@components/Lists/ListRow'
import { ListSection } from '@components/Lists/ListSection'
import { AlertsRow } from '@features/Alerts/AlertsRow'
import { DOCUMENTS, type DocumentName } from '@features/Documents/documents'
import { OfflineLakesRow } from '@features/OfflineLakes/OfflineLakesRow'
import { SessionExpiredBanner } from '@features/SignIn/SessionExpiredBanner'
import { SubscriptionRow } from '@features/Subscription/SubscriptionRow'
import { UploadsRow } from '@features/Uploads/UploadsRow'
import { useDependencies } from '@hooks/useDependencies'
import { useIsSessionExpired, useUser } from '@hooks/useSession'
import { router } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import FileText from 'lucide-react-native/icons/file-text'
import Info from 'lucide-react-native/icons/info'
import Lock from 'lucide-react-native/icons/lock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Settings from 'lucide-react-native/icons/settings'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { AccountCard, GuestCard } from './AccountCard'
import { SignOutRow } from './SignOutRow'

const DOCUMENT_ICONS: Record<DocumentName, LucideIcon> = {
  credits: Info,
  privacy: Lock,
  safety: ShieldAlert,
  terms: FileText
}

export function ProfileScreen(): ReactNode {
  const { appVersion } = useDependencies()
  const user = useUser()
  const isSessionExpired = useIsSessionExpired()

  return (
    <Screen>
      <ScrollBody>
        <AppText role="heading" variant="title">
          Profile
        </AppText>
        {isSessionExpired && <SessionExpiredBanner />}
        {user ? <AccountCard user={user} /> : <GuestCard />}
        <ListSection>
          <SubscriptionRow />
          <OfflineLakesRow />
          <AlertsRow />
          {user && <ListRow icon={MapPin} label="My reports" onPress={() => router.navigate('/my-reports')} />}
          {user && <UploadsRow />}
          {user?.role === 'moderator' && (
            <ListRow icon={ShieldCheck} label="Moderation" onPress={() => router.navigate('/moderation')} />
          )}
          <ListRow icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
        </ListSection>
        <ListSection title="About">
          {DOCUMENTS.map(({ name, title }) => (
            <ListRow
              icon={DOCUMENT_ICONS[name]}
              key={name}
              label={title}
              onPress={() => router.navigate(`/documents/${name}`)}
            />
          ))}
        </ListSection>
        {user && (
          <ListSection>
            <SignOutRow />
            <ListRow
              icon={Trash}
              isDestructive
              label="Delete account"
              onPress={() => router.navigate('/delete-account')}
            />
          </ListSection>
        )}
        <AppText color="textMuted" isCentered variant="caption">
          Covewatch {appVersion}
        </AppText>
      </ScrollBody>
    </Screen>
  )
}
