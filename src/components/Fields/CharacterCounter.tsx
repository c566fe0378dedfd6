import { SPACING } from '@constants/theme'
import { countCodePoints } from '@utils/countCodePoints'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '../AppText'

type CharacterCounterProps = { maxLength: number; text: string }

export function CharacterCounter({ maxLength, text }: CharacterCounterProps): ReactNode {
  const textLength = countCodePoints(text.trim())

  return (
    <AppText color={textLength > maxLength ? 'danger' : 'textMuted'} style={styles.counter} variant="caption">
      {textLength} / {maxLength}
    </AppText>
  )
}

const styles = StyleSheet.create({
  counter: { paddingBottom: SPACING.sm, textAlign: 'right' }
})
