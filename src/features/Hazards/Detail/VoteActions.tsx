import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { ConfirmSheet } from '@components/Sheets/ConfirmSheet'
import { Banner } from '@components/States/Banner'
import type { LocalHazard, VoteKind } from '@domain/entities/Hazard'
import { canRiseHideHazard } from '@domain/entities/LakeLevel'
import { formatLevelChange } from '@domain/formatting/formatLevel'
import Check from 'lucide-react-native/icons/check'
import CircleOff from 'lucide-react-native/icons/circle-off'
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up'
import { useState, type ReactNode } from 'react'
import { useLevelChange } from './useLevelChange'
import { useVote } from './useVote'

type VoteActionsProps = { hazard: LocalHazard; userVotes: VoteKind[] }

export function VoteActions({ hazard, userVotes }: VoteActionsProps): ReactNode {
  const castVote = useVote()
  const levelChange = useLevelChange(hazard)
  const [isGonePromptOpen, setIsGonePromptOpen] = useState(false)
  const hasConfirmed = userVotes.includes('confirm')
  const hasMarkedGone = userVotes.includes('gone')

  function markGone(): void {
    setIsGonePromptOpen(false)
    castVote(hazard.id, 'gone')
  }

  return (
    <>
      <ButtonRow>
        <Button
          icon={Check}
          isDisabled={hasConfirmed}
          label={hasConfirmed ? 'Confirmed' : 'Confirm'}
          onPress={() => castVote(hazard.id, 'confirm')}
          variant={hasConfirmed ? 'selected' : 'primary'}
        />
        <Button
          icon={CircleOff}
          isDisabled={hasMarkedGone}
          label={hasMarkedGone ? 'Said gone' : 'Mark gone'}
          onPress={() => setIsGonePromptOpen(true)}
          variant={hasMarkedGone ? 'selected' : 'secondary'}
        />
      </ButtonRow>
      {hazard.pendingVotes && (
        <AppText color="primary" isCentered variant="caption">
          Your vote: Pending upload
        </AppText>
      )}
      {isGonePromptOpen && (
        <ConfirmSheet
          confirmLabel="Yes, it’s gone"
          confirmVariant="primary"
          message="Only if you’ve checked the spot. A hazard you can’t see may be just under the surface."
          onCancel={() => setIsGonePromptOpen(false)}
          onConfirm={markGone}
          title="Is it really gone?"
        >
          {levelChange && canRiseHideHazard(levelChange) && (
            <Banner
              description="The hazard may be covered by water, not gone."
              icon={WavesArrowUp}
              title={formatLevelChange(levelChange)}
              tone="warning"
            />
          )}
        </ConfirmSheet>
      )}
    </>
  )
}
