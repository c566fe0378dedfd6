import type { LocalHazard } from '@domain/entities/Hazard'
import { getLevelChange, type LevelChange } from '@domain/entities/LakeLevel'
import { useLakeLevels } from '@features/Levels/useLakeLevels'
import { useNow } from '@hooks/useNow'

/** Null when the level at the time of the report or the lake's latest level is unknown. */
export function useLevelChange(hazard: LocalHazard): LevelChange | null {
  const now = useNow()
  const reading = useLakeLevels(hazard.lakeId).data?.latest

  return reading ? getLevelChange(hazard, reading, now) : null
}
