import { AppText } from '@components/AppText'
import { Touchable } from '@components/Buttons/Touchable'
import { Row } from '@components/Layout/Row'
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE, type Theme } from '@constants/theme'
import { doBoundsIntersect } from '@domain/entities/Position'
import { useChosenLake } from '@hooks/useChosenLake'
import { useDependencies } from '@hooks/useDependencies'
import { useStyles, useTheme } from '@hooks/useTheme'
import { router } from 'expo-router'
import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

export function LakeBar(): ReactNode {
  const { mapStore } = useDependencies()
  const { colors } = useTheme()
  const styles = useStyles(buildStyles)
  const chosenLake = useChosenLake()
  const visibleLake = useStore(mapStore, ({ viewport }) =>
    chosenLake && viewport && doBoundsIntersect(chosenLake.bounds, viewport.bounds) ? chosenLake : undefined
  )

  return (
    <Touchable
      aria-label={visibleLake ? `${visibleLake.name}. Search lakes` : 'Search lakes'}
      onPress={() => router.navigate('/lake-search')}
      style={styles.bar}
    >
      <Row leading={<Search color={colors.text} size={22} />}>
        <AppText
          color={visibleLake ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          variant="bodyStrong"
        >
          {visibleLake?.name ?? 'Search lakes'}
        </AppText>
      </Row>
    </Touchable>
  )
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      borderRadius: RADIUS.control,
      boxShadow: FLOATING_SHADOW,
      flex: 1,
      height: TOUCH_TARGET_SIZE,
      justifyContent: 'center',
      paddingHorizontal: SPACING.md
    }
  })
