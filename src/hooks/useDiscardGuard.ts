import { router, type Href } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent, useState } from 'react'
import { useGoBack } from './useGoBack'

export type DiscardGuard = {
  cancelPrompt: () => void
  /** Goes back, or on to `nextHref`, without a prompt. */
  closeScreen: (nextHref?: Href) => void
  isPromptVisible: boolean
}

/** Turns the close button, the back gesture and Android's back button into a prompt while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const goBack = useGoBack()
  const [phase, setPhase] = useState<'editing' | 'prompting' | 'closing'>('editing')
  const [nextHref, setNextHref] = useState<Href>()
  const leaveScreen = useEffectEvent(() => (nextHref ? router.replace(nextHref) : goBack()))

  usePreventRemove(hasChanges && phase !== 'closing', () => setPhase('prompting'))

  // Navigation must wait for the render that lifts the guard.
  useEffect(() => {
    if (phase === 'closing') {
      leaveScreen()
    }
  }, [phase])

  return {
    cancelPrompt: () => setPhase('editing'),
    closeScreen: href => {
      setNextHref(href)
      setPhase('closing')
    },
    isPromptVisible: phase === 'prompting'
  }
}
