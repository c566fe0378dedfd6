import { getProStatus, type ProFeature, type ProStatus } from '@domain/entities/Subscription'
import { router } from 'expo-router'
import { useStore } from 'zustand'
import { useDependencies } from './useDependencies'
import { useNow } from './useNow'

type ProAccess = {
  isPro: boolean
  /** The paywall closes itself after a purchase, which returns the user to the calling screen. */
  openPaywall: (feature?: ProFeature) => void
  proStatus: ProStatus
}

/** The gate for every Pro screen and control. It re-renders when the user gains or loses Pro. */
export function useProAccess(): ProAccess {
  const { subscriptionStore } = useDependencies()
  const subscription = useStore(subscriptionStore, state => state.subscription)
  const proStatus = getProStatus(subscription, useNow())

  return { isPro: proStatus === 'pro', openPaywall, proStatus }
}

function openPaywall(feature?: ProFeature): void {
  router.navigate({ params: { feature }, pathname: '/paywall' })
}
