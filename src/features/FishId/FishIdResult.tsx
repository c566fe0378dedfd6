import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { RadioRow } from '@components/Fields/RadioRow'
import { Card } from '@components/Layout/Card'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { ExpandablePhoto } from '@components/Photos/ExpandablePhoto'
import { FONT_FAMILY, RADIUS, SPACING } from '@constants/theme'
import { getFishIdPhoto, isMatchReliable, type FishId } from '@domain/entities/FishId'
import type { Photo } from '@domain/entities/Photo'
import { formatConfidence } from '@domain/formatting/formatFishId'
import { createDraftFromFishId } from '@domain/useCases/catches/createCatchDraft'
import { useOpenCatchDraft } from '@features/Catches/hooks/useOpenCatchDraft'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useDependencies } from '@hooks/useDependencies'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export const PHOTO_ASPECT_RATIO = 1.6

type FishIdResultProps = { fishId: FishId; onRestart?: () => void; photo: Photo }

export function FishIdResult({ fishId, onRestart, photo }: FishIdResultProps): ReactNode {
  const dependencies = useDependencies()
  const openCatchDraft = useOpenCatchDraft()
  const isNarrow = useIsNarrowWindow()
  const [speciesName, setSpeciesName] = useState(fishId.species)
  const isReliable = isMatchReliable(fishId)
  const matchLabel = isReliable ? 'Best match' : 'Best guess, not a sure match'
  useAnnouncement(`${matchLabel}: ${fishId.species}, ${formatConfidence(fishId.confidence)}`)

  function saveAsCatch(): void {
    openCatchDraft(context => createDraftFromFishId(dependencies, context, fishId, speciesName))
  }

  return (
    <ScrollBody contentStyle={styles.stack} footer={<Button label="Save as catch" onPress={saveAsCatch} />}>
      <ExpandablePhoto
        fallback={getFishIdPhoto(fishId, 'thumbnail')}
        label="Identified photo"
        photo={photo}
        style={styles.photo}
      />
      <View aria-label="Species" role="radiogroup" style={styles.stack}>
        <Card style={styles.card}>
          <RadioRow
            isSelected={speciesName === fishId.species}
            onSelect={() => setSpeciesName(fishId.species)}
            trailing={
              <AppText color={isReliable ? 'success' : 'caution'} variant="figureLarge">
                {formatConfidence(fishId.confidence)}
              </AppText>
            }
          >
            <AppText color="textMuted" variant="caption">
              {matchLabel}
            </AppText>
            <AppText variant={isNarrow ? 'heading' : 'title'}>{fishId.species}</AppText>
            <AppText color="textMuted" style={styles.scientificName} variant="caption">
              {fishId.scientificName}
            </AppText>
          </RadioRow>
        </Card>
        {fishId.alternatives.length > 0 && (
          <Card style={styles.card}>
            <AppText color="textMuted" variant="caption">
              Could also be
            </AppText>
            {fishId.alternatives.map(({ confidence, species }) => (
              <RadioRow
                isSelected={speciesName === species}
                key={species}
                onSelect={() => setSpeciesName(species)}
                trailing={<AppText variant="bodyStrong">{formatConfidence(confidence)}</AppText>}
              >
                <AppText>{species}</AppText>
              </RadioRow>
            ))}
          </Card>
        )}
      </View>
      <AppText color="textMuted" variant="caption">
        An AI suggestion. Check local rules before you keep a fish.
      </AppText>
      {onRestart && <Button label="Identify another fish" onPress={onRestart} variant="plain" />}
    </ScrollBody>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: RADIUS.card },
  scientificName: { fontFamily: FONT_FAMILY.italic },
  stack: { gap: SPACING.sm }
})
