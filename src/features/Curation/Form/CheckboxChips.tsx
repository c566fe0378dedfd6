import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import { useStyles, useTheme } from '@hooks/useTheme'
import xor from 'lodash/xor'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type CheckboxChipsProps = {
  /** Receives the values in the order in which they were checked. */
  onChange: (values: string[]) => void
  options: { label: string; value: string }[]
  values: string[]
}

export function CheckboxChips({ onChange, options, values }: CheckboxChipsProps): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)

  return (
    <View style={styles.list}>
      {options.map(({ label, value }) => {
        const isChecked = values.includes(value)

        return (
          <Touchable
            aria-checked={isChecked}
            key={value}
            onPress={() => onChange(xor(values, [value]))}
            role="checkbox"
            style={[styles.chip, isChecked && styles.checkedChip]}
          >
            {isChecked ? <Check color={colors.primary} size={18} /> : <Plus color={colors.textMuted} size={18} />}
            <AppText color={isChecked ? 'primary' : 'text'} style={styles.label} variant="captionStrong">
              {label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    checkedChip: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
    chip: {
      alignItems: 'center',
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 6,
      maxWidth: '100%',
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm
    },
    label: { flexShrink: 1 },
    list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm }
  })
