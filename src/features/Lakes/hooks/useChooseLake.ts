import type { Lake } from '@domain/entities/Lake'
import { useDependencies } from '@hooks/useDependencies'

export function useChooseLake(): (lake: Lake) => void {
  const { lakeRepository, mapStore, settingsStore } = useDependencies()

  return lake => {
    lakeRepository.saveLakes([lake])
    settingsStore.setState({ chosenLakeId: lake.id })
    mapStore.setState({ focus: { kind: 'lake', lake }, isFollowingUser: false })
  }
}
