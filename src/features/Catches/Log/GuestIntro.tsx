import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { IconTile } from '@components/IconTile'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { SPACING } from '@constants/theme'
import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import Trophy from 'lucide-react-native/icons/trophy'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { FishArtwork } from '../FishArtwork'

const BENEFITS = [
  { description: 'Get the species from a photo.', icon: ScanSearch, title: 'Fish ID' },
  { description: 'Your biggest of every species.', icon: Trophy, title: 'Personal bests' },
  { description: 'Nobody else sees your spots.', icon: Lock, title: 'Always private' }
]

export function GuestIntro(): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title">
        Catches
      </AppText>
      <Card>
        <FishArtwork iconSize={88} style={styles.artwork} />
        <View>
          <AppText variant="heading">Remember every fish</AppText>
          <AppText color="textMuted">Keep a photo log with a free account.</AppText>
        </View>
        <Button label="Sign in to log catches" onPress={() => router.navigate('/sign-in')} />
      </Card>
      <Card>
        {BENEFITS.map(({ description, icon, title }) => (
          <Row key={title} leading={<IconTile icon={icon} />}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color="textMuted" variant="caption">
              {description}
            </AppText>
          </Row>
        ))}
      </Card>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  artwork: { aspectRatio: 1.9 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm }
})
