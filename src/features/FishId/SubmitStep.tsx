import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { IconTile } from '@components/IconTile'
import { Card } from '@components/Layout/Card'
import { Row } from '@components/Layout/Row'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { PhotoImage } from '@components/Photos/PhotoImage'
import { DiscardSheet } from '@components/Sheets/DiscardSheet'
import { CardSkeleton } from '@components/States/CardSkeleton'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { RADIUS, SPACING } from '@constants/theme'
import type { LocalPhoto } from '@domain/entities/Photo'
import { hasErrorCode } from '@domain/entities/RequestError'
import { createCatchDraft } from '@domain/useCases/catches/createCatchDraft'
import { useOpenCatchDraft } from '@features/Catches/hooks/useOpenCatchDraft'
import { useAnnouncement } from '@hooks/useAnnouncement'
import { useDependencies } from '@hooks/useDependencies'
import { useDiscardGuard } from '@hooks/useDiscardGuard'
import { useIsOnline } from '@hooks/useIsOnline'
import FishOff from 'lucide-react-native/icons/fish-off'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AvailabilityBanner } from './AvailabilityBanner'
import { PHOTO_ASPECT_RATIO } from './FishIdResult'
import { useFishIdQuota } from './hooks/useFishIds'
import type { Identification } from './hooks/useIdentification'

type SubmitStepProps = { identification: Identification; photo: LocalPhoto }

export function SubmitStep({ identification, photo }: SubmitStepProps): ReactNode {
  const { error, isPending, setPhoto, submitPhoto } = identification
  const dependencies = useDependencies()
  const isOnline = useIsOnline()
  const quota = useFishIdQuota()
  const guard = useDiscardGuard(true)
  const openCatchDraft = useOpenCatchDraft(guard.closeScreen)
  const isFishMissing = hasErrorCode(error, 'no_fish_found')
  const isBlocked = error !== null || !isOnline || quota?.remaining === 0
  useAnnouncement(isFishMissing ? 'No fish found' : undefined)

  // A camera photo is in no gallery, so it would be lost with this screen, which also deletes its own file.
  function logWithoutId(): void {
    openCatchDraft(async context => {
      const { photoStorage } = dependencies
      const path = await photoStorage.savePhoto(photoStorage.getPhotoUri(photo.path))

      return createCatchDraft(dependencies, context, { kind: 'local', path })
    })
  }

  return (
    <ScrollBody
      contentStyle={styles.content}
      footer={
        <>
          {!isFishMissing && (
            <Button
              icon={ScanSearch}
              isLoading={isPending}
              label={getSubmitLabel(identification)}
              onPress={submitPhoto}
            />
          )}
          <Button
            isDisabled={isPending}
            label="Use another photo"
            onPress={() => setPhoto(null)}
            variant={isFishMissing ? 'primary' : 'secondary'}
          />
        </>
      }
    >
      <PhotoImage label="Photo to identify" photo={photo} style={styles.photo} />
      {isFishMissing && (
        <Card>
          <Row leading={<IconTile icon={FishOff} />}>
            <AppText role="heading" variant="heading">
              No fish found
            </AppText>
            <AppText color="textMuted" variant="caption">
              That didn’t use one of your IDs. Get closer, and show the whole fish from the side.
            </AppText>
          </Row>
        </Card>
      )}
      {isPending && <CardSkeleton bodyHeights={[96]} />}
      {!isPending && !isFishMissing && (error ? <ErrorBanner error={error} /> : <AvailabilityBanner />)}
      {!isPending &&
        (isBlocked ? (
          <Button label="Log it without an ID" onPress={logWithoutId} variant="plain" />
        ) : (
          <AppText color="textMuted" variant="caption">
            Only a result uses one of your IDs. Nobody else can see your photo.
          </AppText>
        ))}
      <DiscardSheet
        cancelLabel="Keep photo"
        guard={guard}
        message="It isn’t in your log, and a photo taken here isn’t in your gallery."
        recordNoun="photo"
      />
    </ScrollBody>
  )
}

function getSubmitLabel({ error, isPending }: Identification): string {
  if (isPending) {
    return 'Identifying…'
  }

  return error ? 'Try again' : 'Identify'
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: RADIUS.card }
})
