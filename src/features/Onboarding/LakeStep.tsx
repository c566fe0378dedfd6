import { AppText } from '@components/AppText'
import { Button } from '@components/Buttons/Button'
import { Row } from '@components/Layout/Row'
import { SPACING } from '@constants/theme'
import { useChooseLake } from '@features/Lakes/hooks/useChooseLake'
import { LakeSearch } from '@features/Lakes/LakeSearch'
import { useBackButton } from '@hooks/useBackButton'
import { useDependencies } from '@hooks/useDependencies'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

export function LakeStep(): ReactNode {
  const { settingsStore } = useDependencies()
  const chooseLake = useChooseLake()
  useBackButton(true, () => settingsStore.setState({ onboardingStep: 'location' }))

  function finishOnboarding(): void {
    settingsStore.setState({ onboardingStep: 'done' })
  }

  return (
    <>
      <Row style={styles.header} trailing={<Button label="Skip" onPress={finishOnboarding} variant="plain" />}>
        <AppText role="heading" variant="title">
          Choose your lake
        </AppText>
      </Row>
      <LakeSearch
        onSelect={lake => {
          chooseLake(lake)
          finishOnboarding()
        }}
      />
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm }
})
