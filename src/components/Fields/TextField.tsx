import { MAX_FONT_SCALES, RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY, type Theme } from '@constants/theme'
import { useStyles, useTheme } from '@hooks/useTheme'
import { useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { AppText } from '../AppText'
import { FieldError } from './FieldError'

export type TextFieldProps = Omit<TextInputProps, 'onBlur' | 'onFocus'> & {
  error?: string
  /** Marks the field without a message, where the error is shown elsewhere. */
  isInvalid?: boolean
  /** Keeps `label` for screen readers only, where the surroundings already name the field. */
  isLabelHidden?: boolean
  label: string
  leading?: ReactNode
  ref?: Ref<TextInput>
  trailing?: ReactNode
}

export function TextField({
  error,
  isInvalid = error !== undefined,
  isLabelHidden,
  label,
  leading,
  style,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const theme = useTheme()
  const styles = useStyles(buildStyles)
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="bodyStrong">{label}</AppText>}
      <View
        style={[
          styles.box,
          !inputProps.multiline && styles.singleLineBox,
          isFocused && styles.focusedBox,
          isInvalid && styles.invalidBox
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={theme.name}
          maxFontSizeMultiplier={MAX_FONT_SCALES.body}
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          placeholderTextColor={theme.colors.textMuted}
          style={[styles.input, inputProps.multiline ? styles.multilineInput : styles.singleLineInput, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    box: {
      backgroundColor: colors.surface,
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      paddingHorizontal: SPACING.md
    },
    field: { gap: SPACING.sm },
    focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    input: {
      color: colors.text,
      fontFamily: TYPOGRAPHY.body.fontFamily,
      fontSize: TYPOGRAPHY.body.fontSize,
      paddingHorizontal: 0
    },
    invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
    multilineInput: { minHeight: 74, paddingVertical: SPACING.md, textAlignVertical: 'top' },
    singleLineBox: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
    singleLineInput: { flex: 1, minHeight: TOUCH_TARGET_SIZE, minWidth: 0, paddingVertical: SPACING.sm }
  })
