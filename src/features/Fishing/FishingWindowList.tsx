import { AppText } from '@components/AppText'
import { Badge } from '@components/States/Badge'
import type { FishingWindow } from '@domain/entities/Fishing'
import { formatFishingWindow } from '@domain/formatting/formatFishing'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

type FishingWindowListProps = { date: string; now: Date; windows: FishingWindow[] }

export function FishingWindowList({ date, now, windows }: FishingWindowListProps): ReactNode {
  if (windows.length === 0) {
    return (
      <AppText color="textMuted" variant="caption">
        None of these hours is rated good or better for fishing.
      </AppText>
    )
  }

  return (
    <View style={styles.list}>
      {windows.map(fishingWindow => (
        <Badge key={fishingWindow.start.utc} label={formatFishingWindow(fishingWindow, date, now)} tone="success" />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 }
})
