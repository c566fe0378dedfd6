import { Stack } from 'expo-router'
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import type { ReactElement } from 'react'
import { Text } from 'react-native'
import { useGoBack } from '../useGoBack'
import { useSetting } from '../useSetting'

jest.mock('../useSetting')

function GuardedStack(): ReactElement {
  const isOnboarded = useSetting('onboardingStep') === 'done'

  return (
    <Stack>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="index" />
      </Stack.Protected>
    </Stack>
  )
}

function LinkedScreen(): ReactElement {
  return <Text onPress={useGoBack()}>Back</Text>
}

it.each([
  { expectedText: 'Map', onboardingStep: 'done' },
  { expectedText: 'Onboarding', onboardingStep: 'safety' }
])(
  'opens $expectedText from a deep link when onboardingStep is $onboardingStep',
  ({ expectedText, onboardingStep }) => {
    jest.mocked(useSetting).mockReturnValue(onboardingStep)
    renderRouter(
      {
        _layout: GuardedStack,
        index: () => <Text>Map</Text>,
        linked: LinkedScreen,
        onboarding: () => <Text>Onboarding</Text>
      },
      { initialUrl: '/linked' }
    )

    fireEvent.press(screen.getByText('Back'))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  }
)
