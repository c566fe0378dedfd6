import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { ButtonRow } from '@components/Buttons/ButtonRow'
import { getFixPositionSource } from '@domain/entities/HazardDraft'
import { useLocationFix } from '@hooks/useLocationFix'
import { useNow } from '@hooks/useNow'
import type { ReactNode } from 'react'
import type { HazardFormHandle } from './useHazardForm'

const CLOCK_INTERVAL_MS = 1000

type PinCheckPromptProps = {
  /** False when the user has left the hazard behind. */
  canMoveToUser: boolean
  form: HazardFormHandle
}

/** Takes the place of the submit button while the pin comes from neither a reliable fix nor the user. */
export function PinCheckPrompt({ canMoveToUser, form }: PinCheckPromptProps): ReactNode {
  const { fix } = useLocationFix()
  const now = useNow(CLOCK_INTERVAL_MS)
  const fixSource = fix && getFixPositionSource(fix, now)

  return (
    <>
      <AppText variant="bodyStrong">Is the pin on the hazard?</AppText>
      <ButtonRow>
        <Button
          label="Pin is right"
          onPress={() => form.setValue('positionSource', { kind: 'manual' })}
          variant="secondary"
        />
        {canMoveToUser && fix && fixSource?.kind === 'gps' && (
          <Button
            label="Move it to me"
            onPress={() => {
              form.setValue('position', fix.position)
              form.setValue('positionSource', fixSource)
            }}
          />
        )}
      </ButtonRow>
    </>
  )
}
