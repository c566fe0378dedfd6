import { AppText } from '@components/AppText'
import { SPACING } from '@constants/theme'
import { useDependencies } from '@hooks/useDependencies'
import compact from 'lodash/compact'
import uniq from 'lodash/uniq'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

export function ShorelineCredits(): ReactNode {
  const { lakeRepository } = useDependencies()
  const lakesById = useStore(lakeRepository, state => state.lakesById)
  const sources = uniq(compact(Object.values(lakesById).map(lake => lake.source))).sort()
  if (sources.length === 0) {
    return null
  }

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        Shorelines on this phone
      </AppText>
      {sources.map(source => (
        <AppText color="textMuted" key={source}>
          {source}
        </AppText>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs }
})
