import type { Lake, LakeBoundary } from '@domain/entities/Lake'

export type LakeRepository = {
  getBoundary: (lakeId: string) => LakeBoundary | undefined
  /** Whether every lake of the grid cell `cellId` is among `listLakes()`. */
  hasCell: (cellId: string) => boolean
  listLakes: () => Lake[]
  saveBoundary: (lakeId: string, boundary: LakeBoundary) => void
  /** Pass `cellIds` when `lakes` are all the lakes of those grid cells. */
  saveLakes: (lakes: Lake[], cellIds?: string[]) => void
}
