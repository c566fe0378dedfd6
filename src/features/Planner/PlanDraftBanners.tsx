import { Banner } from '@components/States/Banner'
import type { PlanDraft } from '@domain/entities/DayPlan'
import { formatCalendarDate } from '@domain/formatting/formatLocalTime'
import { useDependencies } from '@hooks/useDependencies'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

type PlanDraftBannersProps = { onOpen: (draft: PlanDraft) => void }

export function PlanDraftBanners({ onOpen }: PlanDraftBannersProps): ReactNode {
  const { drafts } = useStore(useDependencies().planDraftStore)

  return drafts.map(draft => (
    <Banner
      action={{ label: 'Finish', onPress: () => onOpen(draft) }}
      description={`${draft.lakeName}, ${formatCalendarDate(draft.date)}`}
      icon={Pencil}
      key={`${draft.lakeId}/${draft.date}`}
      title="You have unsaved notes"
      tone="info"
    />
  ))
}
