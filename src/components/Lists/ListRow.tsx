import { SPACING } from '@constants/theme'
import { useIsLargeText } from '@hooks/useIsLargeText'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from '../Buttons/Touchable'
import { Row } from '../Layout/Row'

export type ListRowProps = {
  /** An icon or a spinner before the chevron. */
  accessory?: ReactNode
  /** Shown before the chevron, or below the label when the text is enlarged. */
  badge?: ReactNode
  description?: string
  icon: LucideIcon
  isDestructive?: boolean
  label: string
  onPress: () => void
}

export function ListRow({
  accessory,
  badge,
  description,
  icon: Icon,
  isDestructive,
  label,
  onPress
}: ListRowProps): ReactNode {
  const { colors } = useTheme()
  const isStacked = useIsLargeText()

  return (
    <Touchable onPress={() => onPress()}>
      <Row
        leading={<Icon color={isDestructive ? colors.danger : colors.textMuted} size={22} />}
        style={styles.row}
        trailing={
          <>
            {!isStacked && badge}
            {accessory}
            <ChevronRight color={colors.textMuted} size={20} />
          </>
        }
      >
        <AppText color={isDestructive ? 'danger' : 'text'} variant={description ? 'bodyStrong' : 'body'}>
          {label}
        </AppText>
        {description && (
          <AppText color="textMuted" variant="caption">
            {description}
          </AppText>
        )}
        {isStacked && badge && <View style={styles.stackedBadge}>{badge}</View>}
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACING.md },
  stackedBadge: { alignItems: 'flex-start', marginTop: SPACING.xs }
})
