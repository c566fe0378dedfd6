import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from '../Buttons/Touchable'

export type SegmentOption<Value> = { label: string; value: Value }

type SegmentedControlProps<Value> = {
  label: string
  onChange: (value: Value) => void
  options: SegmentOption<Value>[]
  value: Value
}

export function SegmentedControl<Value>({ label, onChange, options, value }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles(buildStyles)
  // Enlarged labels take the width that they need and wrap onto rows, so that no word is split.
  const hasEqualWidths = !useIsLargeText()

  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value

        return (
          <Touchable
            aria-checked={isSelected}
            key={option.label}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[styles.segment, hasEqualWidths && styles.equalWidth, isSelected && styles.selectedSegment]}
          >
            <AppText color={isSelected ? 'primary' : 'textMuted'} isCentered variant="captionStrong">
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    equalWidth: { flexBasis: 0 },
    segment: {
      borderRadius: RADIUS.control - 1,
      flexGrow: 1,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: SPACING.xs,
      paddingVertical: SPACING.sm
    },
    selectedSegment: { backgroundColor: colors.primaryTint, boxShadow: `0 0 0 1.5px ${colors.primary}` },
    track: {
      backgroundColor: colors.surface,
      borderColor: colors.controlBorder,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      flexDirection: 'row',
      flexWrap: 'wrap'
    }
  })
