import { Button } from '@components/Buttons/Button'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { SafetyNote } from '@components/SafetyNote'
import { SPACING } from '@constants/theme'
import type { HazardSubmission } from '@domain/entities/HazardDraft'
import type { Photo } from '@domain/entities/Photo'
import { findLakeAtPosition } from '@domain/useCases/lakes/findLakeAtPosition'
import { useDependencies } from '@hooks/useDependencies'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { Keyboard, StyleSheet, View } from 'react-native'
import { DepthField } from './DepthField'
import { HazardPhotoField } from './HazardPhotoField'
import { NoteField } from './NoteField'
import { PinCheckPrompt } from './PinCheckPrompt'
import { PositionField } from './PositionField'
import { TypeField } from './TypeField'
import type { HazardFormHandle } from './useHazardForm'

type HazardFormProps = {
  displayedPhoto: Photo | null
  form: HazardFormHandle
  hazardId: string
  /** The position was marked underway. */
  isMarked?: boolean
  onSubmit: (submission: HazardSubmission) => void
  submitLabel: string
}

export function HazardForm({
  displayedPhoto,
  form,
  hazardId,
  isMarked,
  onSubmit,
  submitLabel
}: HazardFormProps): ReactNode {
  const dependencies = useDependencies()
  const { control } = form
  const positionSource = useWatch({ control, name: 'positionSource' })
  const isPinTrusted = positionSource.kind === 'gps' || positionSource.kind === 'manual'

  const submitForm = form.handleSubmit(submission => {
    Keyboard.dismiss()
    if (findLakeAtPosition(dependencies, submission.fields).status === 'land') {
      form.setError('position', { message: 'Place the hazard on the water' })
    } else {
      onSubmit(submission)
    }
  })

  return (
    <>
      <PositionField control={control} hazardId={hazardId} />
      <ScrollBody
        contentStyle={styles.content}
        footer={
          isPinTrusted ? (
            <Button label={submitLabel} onPress={submitForm} variant="report" />
          ) : (
            <PinCheckPrompt canMoveToUser={!isMarked} form={form} />
          )
        }
        footerBackground="surface"
      >
        <TypeField control={control} />
        <View style={styles.noteRow}>
          <View style={styles.note}>
            <NoteField control={control} />
          </View>
          <HazardPhotoField control={control} displayedPhoto={displayedPhoto} />
        </View>
        <DepthField control={control} />
        <View style={styles.safetyNote}>
          <SafetyNote />
        </View>
      </ScrollBody>
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.md },
  note: { flex: 1 },
  noteRow: { alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.sm },
  safetyNote: { marginTop: 'auto' }
})
