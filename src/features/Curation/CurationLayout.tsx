import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { ScrollBody } from '@components/Layout/ScrollBody'
import { ErrorState } from '@components/States/ErrorState'
import { useLakeBoundaryLoader } from '@features/Lakes/hooks/useLakeBoundaryLoader'
import { STACK_OPTIONS, useModalOptions } from '@features/Shell/stackOptions'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { OverviewSkeleton } from './Overview/OverviewSkeleton'
import { CuratedLakeContext, useCuratedLakeQuery } from './useCuratedLake'

const FORM_ROUTE_NAMES = ['clarity', 'details', 'fish', 'gauge', 'level', 'marina', 'tips', 'zone']

type CurationLayoutProps = { lakeId: string }

/** Loads the lake once for all its curation screens. */
export function CurationLayout({ lakeId }: CurationLayoutProps): ReactNode {
  const modalOptions = useModalOptions()
  const query = useCuratedLakeQuery(lakeId)
  useLakeBoundaryLoader(lakeId)

  if (!query.data) {
    return (
      <Screen>
        <ScreenHeader title="Curate lake" />
        <ScrollBody>
          {query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <OverviewSkeleton />}
        </ScrollBody>
      </Screen>
    )
  }

  return (
    <CuratedLakeContext value={{ ...query.data, query }}>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="index" />
        {FORM_ROUTE_NAMES.map(name => (
          <Stack.Screen key={name} name={name} options={modalOptions} />
        ))}
      </Stack>
    </CuratedLakeContext>
  )
}
