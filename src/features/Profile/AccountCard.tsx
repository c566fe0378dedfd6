import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { IconButton } from '@components/Buttons/IconButton'
import { IconTile } from '@components/IconTile'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { SPACING } from '@constants/theme'
import type { User } from '@domain/entities/User'
import { router } from 'expo-router'
import Pencil from 'lucide-react-native/icons/pencil'
import ShipWheel from 'lucide-react-native/icons/ship-wheel'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { DisplayNameSheet } from './DisplayNameSheet'

type AccountCardProps = { user: User }

export function AccountCard({ user }: AccountCardProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false)

  return (
    <Card>
      <Row
        leading={<IconTile icon={ShipWheel} />}
        trailing={
          <IconButton
            color="primary"
            icon={Pencil}
            label="Edit display name"
            onPress={() => setIsEditing(true)}
            style={styles.editButton}
          />
        }
      >
        <AppText variant="heading">{user.displayName ?? 'Add your name'}</AppText>
        <AppText color="textMuted" ellipsizeMode="middle" isCompact numberOfLines={1} variant="caption">
          {user.email}
        </AppText>
      </Row>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  )
}

export function GuestCard(): ReactNode {
  return (
    <Card>
      <Row leading={<IconTile icon={UserRound} />}>
        <AppText variant="bodyStrong">You’re browsing as a guest</AppText>
        <AppText color="textMuted" variant="caption">
          Sign in to report hazards and log catches.
        </AppText>
      </Row>
      <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
    </Card>
  )
}

const styles = StyleSheet.create({
  editButton: { marginHorizontal: -SPACING.md }
})
