import { AppText } from '@components/AppText'
import { SPACING } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type DevMenuSectionProps = { children: ReactNode; title: string }

export function DevMenuSection({ children, title }: DevMenuSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText color="textMuted" role="heading" variant="captionStrong">
        {title}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm }
})
