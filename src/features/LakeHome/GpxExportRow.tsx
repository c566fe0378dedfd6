import { ListRow } from '@components/Lists/ListRow'
import { Banner } from '@components/States/Banner'
import { ErrorBanner } from '@components/States/ErrorBanner'
import { exportHazardsGpx } from '@domain/useCases/hazards/exportHazardsGpx'
import { useDependencies } from '@hooks/useDependencies'
import { useTheme } from '@hooks/useTheme'
import { useMutation } from '@tanstack/react-query'
import Binoculars from 'lucide-react-native/icons/binoculars'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

type GpxExportRowProps = { lakeId: string }

/** Shows its outcome in place, because a sheet covers the toasts. */
export function GpxExportRow({ lakeId }: GpxExportRowProps): ReactNode {
  const dependencies = useDependencies()
  const { colors } = useTheme()
  const { data, error, isPending, mutate } = useMutation({ mutationFn: () => exportHazardsGpx(dependencies, lakeId) })

  function startExport(): void {
    if (!isPending) {
      mutate()
    }
  }

  return (
    <>
      <ListRow
        accessory={isPending && <ActivityIndicator color={colors.primary} />}
        description="A GPX file for your chartplotter"
        icon={Share}
        label="Export hazards"
        onPress={startExport}
      />
      <ErrorBanner error={error} />
      {data === 'empty' && (
        <Banner
          description="No hazards are reported on this lake. That doesn’t mean there are none."
          icon={Binoculars}
          title="Nothing to export"
          tone="info"
        />
      )}
    </>
  )
}
