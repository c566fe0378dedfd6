import { RADIUS, SPACING, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
import range from 'lodash/range'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row } from '../Layout/Row'

const ROW_COUNT = 5

type ListSkeletonProps = {
  /** Leaves out the side padding, inside a list that has its own. */
  isFullWidth?: boolean
}

export function ListSkeleton({ isFullWidth }: ListSkeletonProps): ReactNode {
  const styles = useStyles(buildStyles)

  return (
    <View accessible aria-label="Loading" role="progressbar" style={!isFullWidth && styles.padded}>
      {range(ROW_COUNT).map(index => (
        <Row
          key={index}
          leading={<View style={styles.icon} />}
          style={[styles.row, { opacity: 1 - index / ROW_COUNT }]}
        >
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </Row>
      ))}
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    icon: { backgroundColor: colors.border, borderRadius: RADIUS.control, height: 40, width: 40 },
    line: { backgroundColor: colors.border, borderRadius: 6, height: 12, marginVertical: SPACING.xs, width: '70%' },
    padded: { paddingHorizontal: SPACING.lg },
    row: { height: 60 },
    titleLine: { width: '40%' }
  })
