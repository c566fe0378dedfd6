import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { CharacterCounter } from '@components/Fields/CharacterCounter'
import { FormTextField } from '@components/Fields/FormTextField'
import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { Divider } from '@components/Lists/Divider'
import { DiscardSheet } from '@components/Sheets/DiscardSheet'
import { Badge } from '@components/States/Badge'
import { SPACING } from '@constants/theme'
import { MAX_CATCH_NOTE_LENGTH, type CatchDraft } from '@domain/entities/CatchDraft'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { CatchLimitBanner } from '../CatchLimitBanner'
import { CatchPhotoField } from './CatchPhotoField'
import { LocationFields } from './LocationFields'
import { SpeciesField } from './SpeciesField'
import { TimeField } from './TimeField'
import { useCatchForm } from './useCatchForm'

const MEASUREMENT_FIELDS = [
  { accessibilityLabel: 'Length in inches', label: 'Length', name: 'lengthText', unit: 'in' },
  { accessibilityLabel: 'Weight in pounds', label: 'Weight', name: 'weightText', unit: 'lb' }
] as const

type CatchEditorProps = { draft: CatchDraft }

export function CatchEditor({ draft }: CatchEditorProps): ReactNode {
  const { closeForm, control, displayedPhoto, guard, otherCatchCount, submitForm } = useCatchForm(draft)
  const note = useWatch({ control, name: 'note' })
  const isNew = draft.savedValues === null

  return (
    <Screen background="surface">
      <ScreenHeader
        isModal
        title={isNew ? 'Log catch' : 'Edit catch'}
        trailing={<Badge icon={Lock} label="Private" tone="info" />}
      />
      <ScrollBody
        footer={<Button label={isNew ? 'Save catch' : 'Save changes'} onPress={submitForm} />}
        footerBackground="surface"
      >
        {isNew && <CatchLimitBanner catchCount={otherCatchCount} />}
        <CatchPhotoField control={control} displayedPhoto={displayedPhoto} />
        <SpeciesField control={control} />
        <View style={styles.measurements}>
          {MEASUREMENT_FIELDS.map(({ accessibilityLabel, label, name, unit }) => (
            <View key={name} style={styles.measurement}>
              <FormTextField
                aria-label={accessibilityLabel}
                control={control}
                inputMode="decimal"
                label={label}
                name={name}
                placeholder="Optional"
                trailing={<AppText color="textMuted">{unit}</AppText>}
              />
            </View>
          ))}
        </View>
        <View>
          <TimeField control={control} />
          <Divider />
          <LocationFields control={control} />
        </View>
        <FormTextField
          control={control}
          label="Note"
          multiline
          name="note"
          placeholder="Lure, depth, weather (optional)"
          trailing={<CharacterCounter maxLength={MAX_CATCH_NOTE_LENGTH} text={note} />}
        />
        <AppText color="textMuted" variant="caption">
          Catches are private. Only you can see the photo, the position and the note.
        </AppText>
      </ScrollBody>
      <DiscardSheet
        guard={guard}
        message={isNew ? 'It hasn’t been saved to your log.' : 'Your catch will stay as it was.'}
        onDiscard={closeForm}
        recordNoun={isNew ? 'catch' : undefined}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  measurement: { flex: 1 },
  measurements: { flexDirection: 'row', gap: SPACING.sm }
})
