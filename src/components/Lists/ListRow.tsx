import { SPACING } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from '../Buttons/Touchable'
import { Row } from '../Layout/Row'

type ListRowProps = {
  accessory?: ReactNode
  description?: string
  icon: LucideIcon
  isDestructive?: boolean
  label: string
  onPress: () => void
}

export function ListRow({
  accessory,
  description,
  icon: Icon,
  isDestructive,
  label,
  onPress
}: ListRowProps): ReactNode {
  const { colors } = useTheme()

  return (
    <Touchable onPress={() => onPress()}>
      <Row
        leading={<Icon color={isDestructive ? colors.danger : colors.textMuted} size={22} />}
        style={styles.row}
        trailing={
          <>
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
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACING.md }
})
