import { RADIUS, SPACING } from '@constants/theme'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '../AppText'
import { Button } from '../Buttons/Button'

// A long title then wraps near its middle, not before its last word.
const MAX_TITLE_WIDTH = 280

type EmptyStateProps = {
  action?: { label: string; onPress: () => void }
  description: string
  icon: LucideIcon
  title: string
}

export function EmptyState({ action, description, icon: Icon, title }: EmptyStateProps): ReactNode {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const paddingVertical = useIsNarrowWindow() ? SPACING.lg : SPACING.xxl

  return (
    <View style={[styles.container, { paddingVertical }]}>
      <View style={[styles.iconTile, { backgroundColor: colors.primaryTint }]}>
        <Icon color={colors.primary} size={32} />
      </View>
      <AppText
        isCentered
        role="heading"
        style={{ maxWidth: MAX_TITLE_WIDTH * fontScale, width: '100%' }}
        variant="heading"
      >
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {description}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  action: { marginTop: SPACING.md, minWidth: 180, paddingHorizontal: SPACING.xl },
  container: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  iconTile: { borderRadius: RADIUS.sheet, marginBottom: SPACING.sm, padding: SPACING.lg }
})
