import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent, useState } from 'react'
import { useGoBack } from './useGoBack'

export type DiscardGuard = {
  cancelPrompt: () => void
  /** Leaves the screen without a prompt. */
  closeScreen: () => void
  isPromptVisible: boolean
}

/** Turns the close button, the back gesture and Android's back button into a prompt while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const goBack = useGoBack()
  const [phase, setPhase] = useState<'editing' | 'prompting' | 'closing'>('editing')
  const leaveScreen = useEffectEvent(goBack)

  usePreventRemove(hasChanges && phase !== 'closing', () => setPhase('prompting'))

  // Navigation must wait for the render that lifts the guard.
  useEffect(() => {
    if (phase === 'closing') {
      leaveScreen()
    }
  }, [phase])

  return {
    cancelPrompt: () => setPhase('editing'),
    closeScreen: () => setPhase('closing'),
    isPromptVisible: phase === 'prompting'
  }
}
