import { AppText } from '@components/AppText'
import { IconButton } from '@components/Buttons/IconButton'
import { Touchable } from '@components/Buttons/Touchable'
import { Badge } from '@components/States/Badge'
import { SPACING } from '@constants/theme'
import type { Lake } from '@domain/entities/Lake'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useTheme } from '@hooks/useTheme'
import { router } from 'expo-router'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

// About one line of the title variant.
const MAX_LARGE_TITLE_LENGTH = 20

type LakeTitleBarProps = { lake: Lake; onDownloadPress: () => void }

export function LakeTitleBar({ lake, onDownloadPress }: LakeTitleBarProps): ReactNode {
  const { colors } = useTheme()
  const titleVariant = useIsNarrowWindow() || lake.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${lake.name}, ${lake.region}${lake.supported ? ', supported' : ''}. Change lake`}
        onPress={() => router.navigate('/lake-search')}
        style={styles.button}
      >
        <View style={styles.titleRow}>
          <AppText isCompact numberOfLines={2} style={styles.text} variant={titleVariant}>
            {lake.name}
          </AppText>
          <ChevronDown color={colors.textMuted} size={20} />
        </View>
        <View style={styles.regionRow}>
          <AppText color="textMuted" isCompact numberOfLines={1} style={styles.text} variant="caption">
            {lake.region}
          </AppText>
          {lake.supported && <Badge icon={BadgeCheck} label="Supported" tone="neutral" />}
        </View>
      </Touchable>
      <IconButton
        icon={Download}
        label="Download or export"
        onPress={onDownloadPress}
        style={{ backgroundColor: colors.border }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  button: { flex: 1, gap: 2, paddingVertical: SPACING.sm },
  // As high as its badge, so that the bar has one height for every lake.
  regionRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: 27 },
  text: { flexShrink: 1 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs }
})
