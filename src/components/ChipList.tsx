import { SPACING, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from './AppText'

type ChipListProps = { labels: string[] }

export function ChipList({ labels }: ChipListProps): ReactNode {
  const styles = useStyles(buildStyles)

  return (
    <View style={styles.list}>
      {labels.map(label => (
        <View key={label} style={styles.chip}>
          <AppText variant="captionStrong">{label}</AppText>
        </View>
      ))}
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      backgroundColor: colors.canvas,
      borderRadius: 6,
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xs
    },
    list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 }
  })
