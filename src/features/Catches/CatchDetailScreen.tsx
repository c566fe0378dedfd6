import { AppText } from '@components/AppText'
import { EditDeleteButtons } from '@components/Buttons/EditDeleteButtons'
import { FigureRow } from '@components/FigureRow'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { FactRow } from '@components/Lists/FactRow'
import { ExpandablePhoto } from '@components/Photos/ExpandablePhoto'
import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { getCatchPhoto, getCatchPosition } from '@domain/entities/Catch'
import { getPersonalBestIds } from '@domain/entities/PersonalBest'
import { formatCatchTime, formatLength, formatWeight } from '@domain/formatting/formatCatch'
import { formatPositionLabel } from '@domain/formatting/formatPosition'
import { deleteCatch } from '@domain/useCases/catches/deleteCatch'
import { UploadStateBanner } from '@features/Uploads/UploadStateBanner'
import { useDependencies } from '@hooks/useDependencies'
import { useNow } from '@hooks/useNow'
import { useUser } from '@hooks/useSession'
import { useStyles } from '@hooks/useTheme'
import compact from 'lodash/compact'
import MapPin from 'lucide-react-native/icons/map-pin'
import Ruler from 'lucide-react-native/icons/ruler'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import { useMemo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CatchMapPreview } from './CatchMap'
import { FishArtwork } from './FishArtwork'
import { useCatches } from './hooks/useCatches'
import { MissingCatchScreen } from './MissingCatchScreen'
import { PersonalBestBadge } from './PersonalBestBadge'

type CatchDetailScreenProps = { catchId: string }

export function CatchDetailScreen({ catchId }: CatchDetailScreenProps): ReactNode {
  const dependencies = useDependencies()
  const styles = useStyles(buildStyles)
  const now = useNow()
  const user = useUser()
  const catches = useCatches()
  const isPersonalBest = useMemo(() => getPersonalBestIds(catches).has(catchId), [catchId, catches])
  const loggedCatch = catches.find(({ id }) => id === catchId)
  if (!loggedCatch || !user) {
    return <MissingCatchScreen />
  }

  const { caughtAt, lakeId, lakeName, lengthIn, note, speciesName, uploadState, weightLb } = loggedCatch
  const photo = getCatchPhoto(loggedCatch)
  const position = getCatchPosition(loggedCatch)
  const figures = compact([
    lengthIn !== null && { label: 'length', value: formatLength(lengthIn) },
    weightLb !== null && { label: 'weight', value: formatWeight(weightLb) }
  ])

  return (
    <Screen background="surface">
      <ScreenHeader title="Catch" trailing={isPersonalBest && <PersonalBestBadge />} />
      <ScrollBody
        footer={
          <EditDeleteButtons
            deleteWarning={`It will be removed from your log${photo ? ', with its photo' : ''}.`}
            editHref={`/catches/${catchId}/edit`}
            onDelete={() => deleteCatch(dependencies, user.id, catchId)}
            recordNoun="catch"
          />
        }
        footerBackground="surface"
      >
        {photo ? (
          <ExpandablePhoto
            fallback={getCatchPhoto(loggedCatch, 'thumbnail')}
            label={speciesName}
            photo={photo}
            style={styles.photo}
          />
        ) : (
          <FishArtwork iconSize={96} style={styles.artwork} />
        )}
        <View>
          <AppText role="heading" variant="title">
            {speciesName}
          </AppText>
          <AppText color="textMuted">{formatCatchTime(caughtAt, now)}</AppText>
        </View>
        {uploadState && <UploadStateBanner uploadState={uploadState} />}
        {figures.length > 0 && (
          <View style={styles.figures}>
            <FigureRow figures={figures} />
          </View>
        )}
        {note && <AppText>{note}</AppText>}
        <View>
          {figures.length === 0 && <FactRow icon={Ruler} text="Not measured" />}
          {lakeName && <FactRow icon={Waves} text={lakeName} />}
          {position && (
            <>
              <FactRow icon={MapPin} text={formatPositionLabel(position)} />
              <CatchMapPreview lakeId={lakeId ?? undefined} position={position} />
            </>
          )}
        </View>
      </ScrollBody>
    </Screen>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    artwork: { aspectRatio: 2, borderRadius: RADIUS.card },
    figures: { backgroundColor: colors.canvas, borderRadius: RADIUS.card, paddingVertical: SPACING.md },
    photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.card }
  })
