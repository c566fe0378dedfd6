import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { IconButton } from '@components/Buttons/IconButton'
import { IconTile } from '@components/IconTile'
import { Row } from '@components/Layout/Row'
import { ListSkeleton } from '@components/States/ListSkeleton'
import { SPACING } from '@constants/theme'
import { NEARBY_RADIUS_METERS } from '@domain/entities/HazardIndex'
import { getBoundsAround, type Position } from '@domain/entities/Position'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useTheme } from '@hooks/useTheme'
import { router } from 'expo-router'
import Binoculars from 'lucide-react-native/icons/binoculars'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import LocateOff from 'lucide-react-native/icons/locate-off'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useCoverage } from '../hooks/useCoverage'

const MESSAGES = {
  noHazards: { icon: Binoculars, text: "No hazards reported here. That doesn't mean there are none." },
  noOrigin: { icon: LocateOff, text: 'Your position isn’t known yet. Choose a lake to see its hazards.' },
  notLoaded: { icon: CloudOff, text: 'Hazards here aren’t saved on your phone. They’ll load when you have a signal.' }
}

const SEARCH_ACTION = { icon: Search, label: 'Find a lake', onPress: () => router.navigate('/lake-search') }

type NearbyEmptyStateProps = { origin: Position | undefined }

export function NearbyEmptyState({ origin }: NearbyEmptyStateProps): ReactNode {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  const isNarrow = useIsNarrowWindow()
  const { isComplete, isOffline } = useCoverage(origin ? getBoundsAround(origin, NEARBY_RADIUS_METERS) : null)

  if (origin && !isComplete && !isOffline) {
    return (
      <View style={styles.skeleton}>
        <ListSkeleton />
      </View>
    )
  }

  const { icon, text } = origin ? MESSAGES[isComplete ? 'noHazards' : 'notLoaded'] : MESSAGES.noOrigin

  // The half-open sheet would cut off a button below the text.
  if (isNarrow || isLargeText) {
    const searchButton = (
      <IconButton {...SEARCH_ACTION} color="primary" style={{ backgroundColor: colors.primaryTint }} />
    )

    return (
      <Row style={styles.container} trailing={searchButton}>
        <AppText color="textMuted">{text}</AppText>
      </Row>
    )
  }

  return (
    <View style={styles.container}>
      <Row leading={<IconTile icon={icon} />}>
        <AppText color="textMuted">{text}</AppText>
      </Row>
      <Button {...SEARCH_ACTION} variant="secondary" />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, paddingVertical: SPACING.md },
  skeleton: { marginHorizontal: -SPACING.lg }
})
