import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import { useGoBack } from '@hooks/useGoBack'
import type { ReactNode } from 'react'
import { useChooseLake } from './hooks/useChooseLake'
import { LakeSearch } from './LakeSearch'

export function LakeSearchScreen(): ReactNode {
  const chooseLake = useChooseLake()
  const goBack = useGoBack()

  return (
    <Screen background="surface">
      <ScreenHeader title="Find a lake" />
      <LakeSearch
        onSelect={lake => {
          chooseLake(lake)
          goBack()
        }}
      />
    </Screen>
  )
}
