import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { Row } from '@components/Layout/Row'
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import { LevelBadge } from '@features/Levels/LevelBadge'
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow'
import { useStyles, useTheme } from '@hooks/useTheme'
import { router } from 'expo-router'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useVisibleLake } from './hooks/useVisibleLake'

export function LakeBar(): ReactNode {
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const isNarrow = useIsNarrowWindow()
  const visibleLake = useVisibleLake()

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={visibleLake ? `${visibleLake.name}. Search lakes` : 'Search lakes'}
        onPress={() => router.navigate('/lake-search')}
        style={styles.searchButton}
      >
        <Row leading={<Search color={colors.text} size={isNarrow ? 18 : 22} />} style={styles.searchRow}>
          <AppText
            color={visibleLake ? 'text' : 'textMuted'}
            isCompact
            numberOfLines={1}
            variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
          >
            {visibleLake?.name ?? 'Search lakes'}
          </AppText>
        </Row>
      </Touchable>
      {visibleLake && <LevelBadge lakeId={visibleLake.id} />}
    </View>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      borderRadius: RADIUS.control,
      boxShadow: FLOATING_SHADOW,
      flex: 1,
      flexDirection: 'row',
      height: TOUCH_TARGET_SIZE
    },
    searchButton: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.md, paddingRight: SPACING.xs },
    searchRow: { gap: SPACING.sm }
  })
