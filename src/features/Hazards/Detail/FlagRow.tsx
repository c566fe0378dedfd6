import { Divider } from '@components/Lists/Divider'
import { FactRow } from '@components/Lists/FactRow'
import { ListRow } from '@components/Lists/ListRow'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import Flag from 'lucide-react-native/icons/flag'
import { useState, type ReactNode } from 'react'
import { useVote } from './useVote'

type FlagRowProps = { hazardId: string; isFlagged: boolean }

export function FlagRow({ hazardId, isFlagged }: FlagRowProps): ReactNode {
  const castVote = useVote()
  const [isPromptOpen, setIsPromptOpen] = useState(false)

  function flagHazard(): void {
    setIsPromptOpen(false)
    castVote(hazardId, 'flag')
  }

  if (isFlagged) {
    return <FactRow icon={Flag} text="You flagged this report" />
  }

  return (
    <>
      <Divider />
      <ListRow icon={Flag} label="Flag" onPress={() => setIsPromptOpen(true)} />
      {isPromptOpen && (
        <ConfirmSheet
          confirmLabel="Flag report"
          message="Flag a report that is false, offensive or spam, and a moderator will review it. If the hazard has been removed, mark it gone instead."
          onCancel={() => setIsPromptOpen(false)}
          onConfirm={flagHazard}
          title="Flag this report?"
        />
      )}
    </>
  )
}
