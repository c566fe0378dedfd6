import { renderHook } from '@testing-library/react-native'
import { useIsFocused } from 'expo-router'
import { BackHandler, Platform } from 'react-native'
import { useBackButton } from '../useBackButton'

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }))

const addEventListener = jest.fn().mockReturnValue({ remove: jest.fn() })

function renderBackButton({ isEnabled = true, isFocused = true } = {}) {
  const onPress = jest.fn()
  jest.mocked(useIsFocused).mockReturnValue(isFocused)
  renderHook(() => useBackButton(isEnabled, onPress))

  return { onPress }
}

/** Returns whether a listener consumed the press. */
function pressBackButton(): boolean {
  return addEventListener.mock.calls.some(([, listener]) => listener())
}

beforeEach(() => {
  addEventListener.mockClear()
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(addEventListener)
})

it('calls onPress', () => {
  const { onPress } = renderBackButton()

  pressBackButton()

  expect(onPress).toHaveBeenCalledTimes(1)
})

it.each([
  { isConsumed: true, isEnabled: true, isFocused: true },
  { isConsumed: false, isEnabled: false, isFocused: true },
  { isConsumed: false, isEnabled: true, isFocused: false }
])(
  'consumes the press ($isConsumed) with isEnabled $isEnabled and isFocused $isFocused',
  ({ isConsumed, ...state }) => {
    renderBackButton(state)

    expect(pressBackButton()).toBe(isConsumed)
  }
)
