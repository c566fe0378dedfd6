import { SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import { useTheme } from '@hooks/useTheme'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Touchable } from '../Buttons/Touchable'
import { Row } from '../Layout/Row'

type RadioRowProps = { children: ReactNode; isSelected: boolean; onSelect: () => void; trailing?: ReactNode }

export function RadioRow({ children, isSelected, onSelect, trailing }: RadioRowProps): ReactNode {
  const { colors } = useTheme()
  const Icon = isSelected ? CircleCheck : Circle

  return (
    <Touchable aria-checked={isSelected} onPress={() => onSelect()} role="radio">
      <Row
        leading={<Icon color={isSelected ? colors.primary : colors.textMuted} size={22} />}
        style={styles.row}
        trailing={trailing}
      >
        {children}
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs }
})
