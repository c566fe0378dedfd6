import { ScrollBody } from '@components/Layout/ScrollBody'
import { EmptyState } from '@components/States/EmptyState'
import { ErrorState } from '@components/States/ErrorState'
import { ListSkeleton } from '@components/States/ListSkeleton'
import { router } from 'expo-router'
import Anchor from 'lucide-react-native/icons/anchor'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { MarinasQuery } from './useMarinas'

type MissingMarinaProps = { query: MarinasQuery }

export function MissingMarina({ query }: MissingMarinaProps): ReactNode {
  if (query.isPending) {
    return <ListSkeleton />
  }

  return (
    <ScrollBody contentStyle={styles.centered}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <EmptyState
          action={{ label: 'See other marinas', onPress: () => router.dismissTo('/lake?tab=marinas') }}
          description="It may have closed or been removed."
          icon={Anchor}
          title="This marina is no longer listed"
        />
      )}
    </ScrollBody>
  )
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' }
})
