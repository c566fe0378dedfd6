import { Touchable } from '@components/Buttons/Touchable'
import { Banner } from '@components/States/Banner'
import { SkeletonBlock } from '@components/States/CardSkeleton'
import { DARK_THEME, SPACING } from '@constants/theme'
import type { LakeLevels } from '@domain/entities/LakeLevel'
import { ThemeContext } from '@hooks/useTheme'
import type { UseQueryResult } from '@tanstack/react-query'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Waves from 'lucide-react-native/icons/waves-horizontal'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { LevelHistorySheet } from './LevelHistorySheet'
import { LevelSummary } from './LevelSummary'
import { useLakeLevels } from './useLakeLevels'

const OFFICIAL_SOURCES_TEXT = 'Check official water-level sources.'

type LevelPanelProps = { lakeId: string }

/** Needs the header's dark background. */
export function LevelPanel({ lakeId }: LevelPanelProps): ReactNode {
  const query = useLakeLevels(lakeId)
  const [isHistoryOpen, setIsHistoryOpen] = useState(false)
  const levels = query.data

  return (
    <View style={styles.panel}>
      <ThemeContext value={DARK_THEME}>
        {levels?.latest ? (
          <Touchable accessibilityHint="Opens the last 30 days" onPress={() => setIsHistoryOpen(true)}>
            <LevelSummary levels={levels} reading={levels.latest} />
          </Touchable>
        ) : (
          <MissingLevel query={query} />
        )}
      </ThemeContext>
      {isHistoryOpen && levels?.latest && (
        <LevelHistorySheet levels={levels} onClose={() => setIsHistoryOpen(false)} reading={levels.latest} />
      )}
    </View>
  )
}

type MissingLevelProps = { query: UseQueryResult<LakeLevels> }

function MissingLevel({ query }: MissingLevelProps): ReactNode {
  if (query.data) {
    const title = query.data.hasGauge ? 'The gauge has no reading yet' : 'This lake has no level gauge'

    return <Banner description={OFFICIAL_SOURCES_TEXT} icon={Waves} title={title} tone="neutral" />
  }
  if (query.isError) {
    return (
      <Banner
        action={{ label: 'Retry', onPress: query.refetch }}
        description={OFFICIAL_SOURCES_TEXT}
        icon={CloudOff}
        title="Lake level unavailable"
        tone="neutral"
      />
    )
  }

  return (
    <View accessible aria-label="Loading the lake level" role="progressbar" style={styles.skeleton}>
      <SkeletonBlock height={42} width="40%" />
      <SkeletonBlock height={12} width="55%" />
      <SkeletonBlock height={12} width="48%" />
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
  skeleton: { gap: SPACING.sm, paddingVertical: SPACING.xs }
})
