import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { LakeSearch } from '@features/Lakes/LakeSearch'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Keyboard } from 'react-native'

export function CurationSearchScreen(): ReactNode {
  return (
    <Screen background="surface">
      <ScreenHeader title="Choose a lake to curate" />
      <LakeSearch
        onSelect={lake => {
          Keyboard.dismiss()
          router.navigate(`/moderation/lakes/${lake.id}`)
        }}
      />
    </Screen>
  )
}
