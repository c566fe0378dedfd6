import { SPACING, TOUCH_TARGET_SIZE } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Touchable } from '../Buttons/Touchable'
import { Row } from '../Layout/Row'
import { RadioIndicator } from './RadioIndicator'

type RadioRowProps = { children: ReactNode; isSelected: boolean; onSelect: () => void; trailing?: ReactNode }

export function RadioRow({ children, isSelected, onSelect, trailing }: RadioRowProps): ReactNode {
  return (
    <Touchable aria-checked={isSelected} onPress={() => onSelect()} role="radio">
      <Row leading={<RadioIndicator isSelected={isSelected} />} style={styles.row} trailing={trailing}>
        {children}
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.xs }
})
