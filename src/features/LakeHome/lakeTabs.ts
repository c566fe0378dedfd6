import type { Lake } from '@domain/entities/Lake'
import { ConditionsTab } from '@features/Conditions/ConditionsTab'
import { FishingTab } from '@features/Fishing/FishingTab'
import { MarinasTab } from '@features/Marinas/MarinasTab'
import { PlannerTab } from '@features/Planner/PlannerTab'
import type { ComponentType } from 'react'

/**
 * `/lake?tab=<name>` opens the tab. `Content` renders its cards into the screen's scroll view, and pull to refresh
 * refetches its queries whose key starts with `getLakeQueryKey(lake.id)`.
 */
export type LakeTab = { Content: ComponentType<{ lake: Lake }>; label: string; name: string; shortLabel?: string }

/** The first tab is the default. */
export const LAKE_TABS: [LakeTab, ...LakeTab[]] = [
  { Content: ConditionsTab, label: 'Conditions', name: 'conditions' },
  { Content: FishingTab, label: 'Fishing', name: 'fishing' },
  { Content: MarinasTab, label: 'Marinas & Fuel', name: 'marinas', shortLabel: 'Marinas' },
  { Content: PlannerTab, label: 'Planner', name: 'planner' }
]
