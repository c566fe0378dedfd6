import { renderHook } from '@testing-library/react-native'
import { deactivateKeepAwake } from 'expo-keep-awake'
import { Platform } from 'react-native'
import { useScreenWakeLock } from '../hooks/useScreenWakeLock'

jest.mock('expo-keep-awake', () => ({ deactivateKeepAwake: jest.fn(async () => {}), useKeepAwake: jest.fn() }))
jest.mock('@hooks/useDependencies', () => ({ useDependencies: () => ({ errorReporter: { captureError: jest.fn() } }) }))

it('releases the tag of an earlier trip on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  renderHook(useScreenWakeLock)

  expect(deactivateKeepAwake).toHaveBeenCalledWith('underway')
})
