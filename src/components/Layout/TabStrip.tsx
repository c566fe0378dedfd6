import { SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import { useStyles } from '@hooks/useTheme'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '../AppText'
import { Touchable } from '../Buttons/Touchable'

type TabStripProps = { onSelect: (name: string) => void; selectedName: string; tabs: { label: string; name: string }[] }

/** The tabs share the width, and scroll sideways when they need more. */
export function TabStrip({ onSelect, selectedName, tabs }: TabStripProps): ReactNode {
  const styles = useStyles(buildStyles)

  return (
    <View role="tablist" style={styles.strip}>
      <ScrollView bounces={false} contentContainerStyle={styles.tabs} horizontal showsHorizontalScrollIndicator={false}>
        {tabs.map(({ label, name }) => (
          <Touchable
            aria-selected={name === selectedName}
            key={name}
            onPress={() => onSelect(name)}
            role="tab"
            style={styles.tab}
          >
            <AppText color={name === selectedName ? 'primary' : 'textMuted'} isCentered isCompact variant="bodyStrong">
              {label}
            </AppText>
            {name === selectedName && <View style={styles.indicator} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    indicator: {
      backgroundColor: colors.primary,
      bottom: 0,
      height: 3,
      left: SPACING.sm,
      position: 'absolute',
      right: SPACING.sm
    },
    strip: { backgroundColor: colors.surface, borderBottomColor: colors.border, borderBottomWidth: 1 },
    tab: { flexGrow: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
    tabs: { flexGrow: 1, paddingHorizontal: SPACING.sm }
  })
