import { SPACING } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'

type IntroTextProps = { description: string; title: string }

export function IntroText({ description, title }: IntroTextProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="textMuted">{description}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginBottom: SPACING.xs }
})
