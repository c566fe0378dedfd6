import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { Row } from '@components/Layout/Row'
import { ListSection } from '@components/Lists/ListSection'
import { PhotoImage } from '@components/Photos/PhotoImage'
import { CardSkeleton } from '@components/States/CardSkeleton'
import { StaleDataBanner } from '@components/States/StaleDataBanner'
import { SPACING } from '@constants/theme'
import { getFishIdPhoto } from '@domain/entities/FishId'
import { formatCatchTime } from '@domain/formatting/formatCatch'
import { formatConfidence } from '@domain/formatting/formatFishId'
import { useIsOnline } from '@hooks/useIsOnline'
import { useNow } from '@hooks/useNow'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useRecentFishIds } from './hooks/useFishIds'

export function RecentFishIds(): ReactNode {
  const now = useNow()
  const isOnline = useIsOnline()
  const query = useRecentFishIds()
  const fishIds = query.data ?? []

  return (
    <>
      {query.isPending && <CardSkeleton bodyHeights={[24]} />}
      {isOnline && <StaleDataBanner query={query} />}
      {fishIds.length > 0 && (
        <ListSection title="Recent IDs">
          {fishIds.map(fishId => (
            <Touchable key={fishId.id} onPress={() => router.navigate(`/fish-id/${fishId.id}`)}>
              <Row
                leading={<PhotoImage label="Photo" photo={getFishIdPhoto(fishId, 'thumbnail')} style={styles.photo} />}
                style={styles.row}
                trailing={<AppText variant="figure">{formatConfidence(fishId.confidence)}</AppText>}
              >
                <AppText variant="bodyStrong">{fishId.species}</AppText>
                <AppText color="textMuted" variant="caption">
                  {formatCatchTime(fishId.createdAt, now)}
                </AppText>
              </Row>
            </Touchable>
          ))}
        </ListSection>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  photo: { height: 48, width: 60 },
  row: { paddingVertical: SPACING.md }
})
