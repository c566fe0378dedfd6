import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { Divider } from '@components/Lists/Divider'
import { ListRow } from '@components/Lists/ListRow'
import { EmptyState } from '@components/States/EmptyState'
import { StaleDataBanner } from '@components/States/StaleDataBanner'
import { SPACING } from '@constants/theme'
import { listPersonalBests, type PersonalBest } from '@domain/entities/PersonalBest'
import { formatCatchCount, formatCatchDayAndLake, formatCatchSize } from '@domain/formatting/formatCatch'
import { useGoBack } from '@hooks/useGoBack'
import { useNow } from '@hooks/useNow'
import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import Ruler from 'lucide-react-native/icons/ruler'
import Trophy from 'lucide-react-native/icons/trophy'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CatchThumbnail } from './CatchThumbnail'
import { useCatches } from './hooks/useCatches'
import { useCatchSync } from './hooks/useCatchSync'
import { LogDownloadState } from './Log/LogDownloadState'

/** Lists nothing until the log is downloaded, because the best of the pending catches alone would be wrong. */
export function PersonalBestsScreen(): ReactNode {
  const insets = useSafeAreaInsets()
  const goBack = useGoBack()
  const now = useNow()
  const catches = useCatches()
  const sync = useCatchSync()

  return (
    <Screen>
      <ScreenHeader title="Personal bests" />
      <FlashList
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg, paddingHorizontal: SPACING.lg }}
        data={sync.isDownloaded ? listPersonalBests(catches) : []}
        keyExtractor={({ bestCatch }) => bestCatch.id}
        ListEmptyComponent={
          sync.isDownloaded ? (
            <EmptyState
              action={{ label: 'Back to your log', onPress: goBack }}
              description="Add a length or a weight to a catch, and your biggest of each species shows up here."
              icon={Trophy}
              title="No personal bests yet"
            />
          ) : (
            <LogDownloadState sync={sync} />
          )
        }
        ListHeaderComponent={sync.isDownloaded ? <StaleDataBanner query={sync} /> : null}
        renderItem={({ item }) => <PersonalBestCard now={now} personalBest={item} />}
      />
    </Screen>
  )
}

type PersonalBestCardProps = { now: Date; personalBest: PersonalBest }

function PersonalBestCard({ now, personalBest }: PersonalBestCardProps): ReactNode {
  const { bestCatch, catchCount, longerCatch } = personalBest

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.navigate(`/catches/${bestCatch.id}`)} style={styles.bestCatch}>
        <Row leading={<CatchThumbnail iconSize={44} loggedCatch={bestCatch} style={styles.photo} />}>
          <AppText variant="bodyStrong">{bestCatch.speciesName}</AppText>
          <AppText color="primary" variant="figure">
            {formatCatchSize(bestCatch)}
          </AppText>
          <AppText color="textMuted" variant="caption">
            {formatCatchDayAndLake(bestCatch, now)}
          </AppText>
          <AppText color="textMuted" variant="caption">
            {catchCount > 1 ? `Best of ${formatCatchCount(catchCount)}` : 'Your first'}
          </AppText>
        </Row>
      </Touchable>
      {longerCatch && (
        <>
          <Divider />
          <ListRow
            icon={Ruler}
            label={`Longest: ${formatCatchSize(longerCatch)}`}
            onPress={() => router.navigate(`/catches/${longerCatch.id}`)}
          />
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  bestCatch: { paddingVertical: SPACING.md },
  card: { gap: 0, marginTop: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 0 },
  photo: { height: 92, width: 104 }
})
