import { RADIUS, SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { Button } from '../Buttons/Button'

type EmptyStateProps = {
  action?: { label: string; onPress: () => void }
  description: string
  icon: LucideIcon
  title: string
}

export function EmptyState({ action, description, icon: Icon, title }: EmptyStateProps): ReactNode {
  const { colors } = useTheme()

  return (
    <View style={styles.container}>
      <View style={[styles.iconTile, { backgroundColor: colors.primaryTint }]}>
        <Icon color={colors.primary} size={32} />
      </View>
      <AppText isCentered role="heading" variant="heading">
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
  container: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  iconTile: { borderRadius: RADIUS.sheet, marginBottom: SPACING.sm, padding: SPACING.lg }
})
