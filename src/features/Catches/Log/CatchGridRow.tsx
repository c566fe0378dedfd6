import { AppText } from '@components/AppText'
import { SPACING } from '@constants/theme'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { GridRow } from './buildGridRows'
import { CatchTile } from './CatchTile'

type CatchGridRowProps = { columnCount: number; now: Date; personalBestIds: ReadonlySet<string>; row: GridRow }

export function CatchGridRow({ columnCount, now, personalBestIds, row }: CatchGridRowProps): ReactNode {
  return (
    <View>
      {row.monthTitle && (
        <AppText color="textMuted" role="heading" style={styles.monthTitle} variant="captionStrong">
          {row.monthTitle}
        </AppText>
      )}
      <View style={styles.tiles}>
        {row.catches.map((loggedCatch, columnIndex) => (
          // An index key lets the list recycle the tiles.
          <CatchTile
            isFullWidth={columnCount === 1}
            isPersonalBest={personalBestIds.has(loggedCatch.id)}
            key={columnIndex}
            loggedCatch={loggedCatch}
            now={now}
          />
        ))}
        {row.catches.length < columnCount && <View style={styles.emptyCell} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  emptyCell: { flex: 1 },
  monthTitle: { marginBottom: SPACING.sm, marginTop: SPACING.xs },
  tiles: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.sm }
})
