import { AppText } from '@components/AppText'
import { FieldError } from '@components/Fields/FieldError'
import { FormTextField } from '@components/Fields/FormTextField'
import { RadioTile } from '@components/Fields/RadioTile'
import { IconTile } from '@components/IconTile'
import { Row } from '@components/Layout/Row'
import { MAX_FONT_SCALES, SPACING, TYPOGRAPHY } from '@constants/theme'
import { FUEL_TYPES, type FuelFormValues, type FuelSubmission } from '@domain/entities/FuelReport'
import { listFuelHistories, type LocalMarina } from '@domain/entities/Marina'
import { formatFuelPrice, FUEL_TYPE_NAMES } from '@domain/formatting/formatFuel'
import { useNow } from '@hooks/useNow'
import { formatShortAge } from '@utils/formatAge'
import Anchor from 'lucide-react-native/icons/anchor'
import type { ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

type FuelReportFieldsetProps = { control: Control<FuelFormValues, unknown, FuelSubmission>; marina: LocalMarina }

export function FuelReportFieldset({ control, marina }: FuelReportFieldsetProps): ReactNode {
  const now = useNow()
  const { field, fieldState } = useController({ control, name: 'fuelType' })
  const latestReports = listFuelHistories(marina).map(([latestReport]) => latestReport)

  return (
    <>
      <Row leading={<IconTile icon={Anchor} />}>
        <AppText variant="button">{marina.name}</AppText>
        <AppText color="textMuted" variant="caption">
          Enter the price on the pump today
        </AppText>
      </Row>
      <View style={styles.field}>
        <AppText variant="bodyStrong">Which fuel?</AppText>
        <View aria-label="Fuel type" role="radiogroup" style={styles.tiles}>
          {FUEL_TYPES.map(fuelType => {
            const report = latestReports.find(latestReport => latestReport.fuelType === fuelType)

            return (
              <RadioTile
                isSelected={fuelType === field.value}
                key={fuelType}
                onSelect={() => field.onChange(fuelType)}
                style={styles.tile}
              >
                <AppText isCentered isCompact variant="bodyStrong">
                  {FUEL_TYPE_NAMES[fuelType]}
                </AppText>
                <AppText color="textMuted" isCentered isCompact variant="caption">
                  {report
                    ? `${formatFuelPrice(report.pricePerGal)} · ${formatShortAge(report.reportedAt, now)} ago`
                    : 'No price yet'}
                </AppText>
              </RadioTile>
            )
          })}
        </View>
        <FieldError message={fieldState.error?.message} />
      </View>
      <FormTextField
        control={control}
        inputMode="decimal"
        label="Price per gallon"
        leading={
          <AppText color="textMuted" variant="figureLarge">
            $
          </AppText>
        }
        maxFontSizeMultiplier={MAX_FONT_SCALES.figureLarge}
        name="pricePerGal"
        style={styles.priceInput}
        trailing={<AppText color="textMuted">/gal</AppText>}
      />
    </>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  priceInput: {
    fontFamily: TYPOGRAPHY.figureLarge.fontFamily,
    fontSize: TYPOGRAPHY.figureLarge.fontSize,
    minHeight: 60
  },
  tile: { flexBasis: '40%', gap: 0, paddingHorizontal: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm }
})
