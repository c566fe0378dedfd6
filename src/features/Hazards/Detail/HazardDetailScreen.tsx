import { AppText } from '@components/AppText'
import { IconButton } from '@components/Buttons/IconButton'
import { Screen } from '@components/Layout/Screen'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { ExpandablePhoto } from '@components/Photos/ExpandablePhoto'
import { StaleDataBanner } from '@components/States/StaleDataBanner'
import { FLOATING_SHADOW, RADIUS, SPACING, type Theme } from '@constants/theme'
import { getHazardPhoto } from '@domain/entities/Hazard'
import { getEnclosingBounds } from '@domain/entities/Position'
import { CoverageBanner } from '@features/Map/CoverageBanner'
import { buildUserMarker } from '@features/Map/markers'
import { useGoBack } from '@hooks/useGoBack'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useLocationFix } from '@hooks/useLocationFix'
import { useUser } from '@hooks/useSession'
import { useStyles } from '@hooks/useTheme'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HazardLocationMap } from '../HazardLocationMap'
import { MissingHazardScreen } from '../MissingHazardScreen'
import { useHazard } from '../useHazard'
import { AuthorActions } from './AuthorActions'
import { FlagRow } from './FlagRow'
import { HazardCounts } from './HazardCounts'
import { HazardFacts } from './HazardFacts'
import { HazardHeading } from './HazardHeading'
import { HazardStatusBanner } from './HazardStatusBanner'
import { LevelChangeBanner } from './LevelChangeBanner'
import { VoteActions } from './VoteActions'

type HazardDetailScreenProps = { hazardId: string }

export function HazardDetailScreen({ hazardId }: HazardDetailScreenProps): ReactNode {
  const styles = useStyles(buildStyles)
  const insets = useSafeAreaInsets()
  const goBack = useGoBack()
  const user = useUser()
  const isNarrow = useIsNarrowWindow()
  const { fix, isStale } = useLocationFix()
  const { detailQuery, hazard, isStored } = useHazard(hazardId)
  if (!hazard) {
    return <MissingHazardScreen detailQuery={detailQuery} />
  }

  const isAuthor = hazard.authorId === user?.id
  const canVote = !isAuthor && hazard.status !== 'hidden'
  const photo = getHazardPhoto(hazard)
  const userVotes = [...(detailQuery.data?.myVotes ?? []), ...(hazard.pendingVotes ?? [])]
  const actions = isAuthor ? (
    <AuthorActions hazardId={hazard.id} userId={user.id} />
  ) : (
    canVote && <VoteActions hazard={hazard} userVotes={userVotes} />
  )

  // A small phone has the actions in the footer, because their position in the content is outside its window.
  return (
    <Screen background="surface" isFullBleed>
      <View style={styles.map}>
        <HazardLocationMap
          hazard={hazard}
          lakeId={detailQuery.data?.lakeId}
          otherMarkers={fix ? [buildUserMarker(fix.position, isStale)] : []}
          padding={{ bottom: RADIUS.sheet, top: insets.top }}
        />
      </View>
      <IconButton
        icon={ChevronLeft}
        isFloating
        label="Back"
        onPress={goBack}
        style={[styles.backButton, { top: insets.top + SPACING.sm }]}
      />
      <View style={styles.sheet}>
        <ScrollBody footer={isNarrow && actions} footerBackground="surface">
          <HazardHeading hazard={hazard} fix={fix} />
          {hazard.note && <AppText style={styles.note}>{hazard.note}</AppText>}
          <HazardStatusBanner hazard={hazard} />
          <LevelChangeBanner hazard={hazard} />
          {isStored ? (
            <CoverageBanner bounds={getEnclosingBounds([hazard])} />
          ) : (
            <StaleDataBanner query={detailQuery} />
          )}
          <HazardCounts hazard={hazard} />
          {!isNarrow && actions}
          {photo && <ExpandablePhoto label="Photo of the hazard" photo={photo} style={styles.photo} />}
          <View>
            <HazardFacts authorName={isAuthor ? 'you' : detailQuery.data?.authorName} hazard={hazard} />
            {canVote && <FlagRow hazardId={hazard.id} isFlagged={userVotes.includes('flag')} />}
          </View>
        </ScrollBody>
      </View>
    </Screen>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backButton: { left: SPACING.lg, position: 'absolute' },
    map: { height: '30%' },
    note: { fontSize: 17, lineHeight: 24 },
    photo: { height: 180 },
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      boxShadow: `0 0 0 1px ${colors.border}, ${FLOATING_SHADOW}`,
      flex: 1,
      marginTop: -RADIUS.sheet,
      paddingTop: SPACING.md
    }
  })
