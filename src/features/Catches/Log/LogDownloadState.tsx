import { SkeletonBlock } from '@components/States/CardSkeleton'
import { ErrorState } from '@components/States/ErrorState'
import { SPACING } from '@constants/theme'
import { SessionExpiredBanner } from '@features/SignIn/SessionExpiredBanner'
import { useIsSessionExpired } from '@hooks/useSession'
import range from 'lodash/range'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { CatchSync } from '../hooks/useCatchSync'

const SKELETON_TILE_COUNT = 4

type LogDownloadStateProps = { sync: CatchSync }

/** Stands in for the log until its first download. */
export function LogDownloadState({ sync }: LogDownloadStateProps): ReactNode {
  const isSessionExpired = useIsSessionExpired()
  if (isSessionExpired) {
    return <SessionExpiredBanner />
  }
  if (sync.error) {
    return <ErrorState error={sync.error} onRetry={sync.refetch} />
  }

  return (
    <View accessible aria-label="Loading" role="progressbar" style={styles.grid}>
      {range(SKELETON_TILE_COUNT).map(index => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock height={150} width="100%" />
          <SkeletonBlock height={14} width="70%" />
          <SkeletonBlock height={12} width="45%" />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexBasis: '45%', flexGrow: 1, gap: SPACING.sm, paddingVertical: SPACING.sm }
})
