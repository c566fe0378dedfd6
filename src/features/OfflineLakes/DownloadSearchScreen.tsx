import { Screen } from '@components/Layout/Screen'
import { ScreenHeader } from '@components/Layout/ScreenHeader'
import type { Lake } from '@domain/entities/Lake'
import { LakeSearch } from '@features/Lakes/LakeSearch'
import { useGoBack } from '@hooks/useGoBack'
import { useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { PackSheet } from './PackSheet'

export function DownloadSearchScreen(): ReactNode {
  const goBack = useGoBack()
  const [selectedLake, setSelectedLake] = useState<Lake>()

  function openSheet(lake: Lake): void {
    Keyboard.dismiss()
    setSelectedLake(lake)
  }

  function returnToList(): void {
    setSelectedLake(undefined)
    goBack()
  }

  return (
    <Screen background="surface">
      <ScreenHeader title="Download a lake" />
      <LakeSearch onSelect={openSheet} />
      {selectedLake && (
        <PackSheet lake={selectedLake} onClose={() => setSelectedLake(undefined)} onDownloadStart={returnToList} />
      )}
    </Screen>
  )
}
