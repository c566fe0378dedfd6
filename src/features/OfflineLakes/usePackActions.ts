import { SUBSCRIPTION_QUERY_KEY } from '@constants/queryKeys'
import type { Lake } from '@domain/entities/Lake'
import { downloadLake, type DownloadResult } from '@domain/useCases/offlineLakes/downloadLake'
import { cancelLakeDownload, removeOfflineLake } from '@domain/useCases/offlineLakes/removeOfflineLake'
import { useDependencies } from '@hooks/useDependencies'
import { useProAccess } from '@hooks/useProAccess'
import { useToast } from '@hooks/useToast'
import { LIMIT_MESSAGE } from './LimitBanner'

type PackActions = {
  cancelDownload: () => void
  removePack: () => void
  /** Opens the paywall without Pro. The download continues, and shows its toast, after the caller unmounts. */
  startDownload: () => void
}

export function usePackActions(lake: Lake): PackActions {
  const dependencies = useDependencies()
  const { isPro, openPaywall } = useProAccess()
  const { saveWithToast, showError, showFailure, showSuccess } = useToast()

  function showResult(result: DownloadResult): void {
    if (result === 'saved') {
      showSuccess(`${lake.name} is ready offline`)
    } else if (result === 'limitReached') {
      showFailure(LIMIT_MESSAGE)
    } else if (result === 'failed') {
      showFailure(`${lake.name} didn’t finish downloading`)
      // Pro may have lapsed since the last refresh.
      void dependencies.queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY })
    }
  }

  return {
    cancelDownload: () => saveWithToast(() => cancelLakeDownload(dependencies, lake.id), 'Download canceled'),
    removePack: () => saveWithToast(() => removeOfflineLake(dependencies, lake.id), `${lake.name} removed`),
    startDownload: () => {
      if (isPro) {
        downloadLake(dependencies, lake).then(showResult, showError)
      } else {
        openPaywall('offlineLakes')
      }
    }
  }
}
