import { useUser } from '@hooks/useSession'
import { useSetting } from '@hooks/useSetting'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { STACK_OPTIONS, useModalOptions } from './stackOptions'

export function RootStack(): ReactNode {
  const modalOptions = useModalOptions()
  const user = useUser()
  const isOnboarded = useSetting('onboardingStep') === 'done'

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="lake-search" options={{ animation: 'fade' }} />
        <Stack.Screen name="report/[draftId]" options={modalOptions} />
        <Stack.Screen name="underway" options={modalOptions} />
        <Stack.Screen name="marked-hazards" options={modalOptions} />
        <Stack.Screen name="hazards/[hazardId]/index" />
        <Stack.Screen name="lakes/[lakeId]/marinas/[marinaId]/index" />
        <Stack.Screen name="lakes/[lakeId]/marinas/[marinaId]/fuel-report" options={modalOptions} />
        <Stack.Screen name="settings" />
        <Stack.Screen name="offline-lakes" />
        <Stack.Screen name="alerts" />
        <Stack.Screen name="paywall" options={modalOptions} />
        <Stack.Protected guard={user !== null}>
          <Stack.Screen name="hazards/[hazardId]/edit" options={modalOptions} />
          <Stack.Screen name="catches/new" options={modalOptions} />
          <Stack.Screen name="catches/bests" />
          <Stack.Screen name="catches/[catchId]/index" />
          <Stack.Screen name="catches/[catchId]/edit" options={modalOptions} />
          <Stack.Screen name="fish-id/index" />
          <Stack.Screen name="fish-id/[fishIdId]" />
          <Stack.Screen name="uploads" />
          <Stack.Screen name="my-reports" />
          <Stack.Screen name="subscription" />
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'moderator'}>
          <Stack.Screen name="moderation" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Screen name="sign-in" options={modalOptions} />
      <Stack.Screen name="documents/[documentName]" />
    </Stack>
  )
}
