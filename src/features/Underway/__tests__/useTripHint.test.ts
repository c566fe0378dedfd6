import type { NotificationPermission } from '@domain/services/PushNotifications'
import { useNotificationPermission } from '@features/Alerts/useAlertSettings'
import { useIsForeground } from '@hooks/useIsForeground'
import { act, renderHook } from '@testing-library/react-native'
import { useTripHint } from '../hooks/useTripHint'

const mockRequestPermission = jest.fn().mockResolvedValue('granted')

jest.mock('@features/Alerts/useAlertSettings', () => ({ useNotificationPermission: jest.fn() }))
jest.mock('@hooks/useIsForeground', () => ({ useIsForeground: jest.fn() }))
jest.mock('@hooks/useDependencies', () => ({
  useDependencies: () => ({ pushNotifications: { requestPermission: mockRequestPermission } })
}))

const HINT_DURATION_MS = 8000

function renderAfterSoundHint(permission: NotificationPermission) {
  jest.mocked(useNotificationPermission).mockReturnValue(permission)
  jest.mocked(useIsForeground).mockReturnValue(true)
  const { rerender, result } = renderHook((hasStarted: boolean) => useTripHint(hasStarted, false), {
    initialProps: false
  })
  rerender(true)
  act(() => jest.advanceTimersByTime(HINT_DURATION_MS))

  function setIsForeground(isForeground: boolean): void {
    jest.mocked(useIsForeground).mockReturnValue(isForeground)
    rerender(true)
  }

  return { result, setIsForeground }
}

function renderAfterReturn() {
  const { result, setIsForeground } = renderAfterSoundHint('granted')
  setIsForeground(false)
  act(() => jest.runAllTimers())
  setIsForeground(true)

  return result
}

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

describe('on iOS', () => {
  it('asks to keep the app open when notifications are denied', () => {
    const { result } = renderAfterSoundHint('denied')

    expect(result.current).toMatchObject({ action: undefined, title: 'Keep Covewatch open' })
  })

  it('offers to request an undetermined permission', () => {
    const { result } = renderAfterSoundHint('undetermined')

    result.current?.action?.onPress()

    expect(mockRequestPermission).toHaveBeenCalledTimes(1)
  })

  it('gives no hint when a notification can report the pause', () => {
    expect(renderAfterSoundHint('granted').result.current).toBeUndefined()
  })
})

describe('after a return from the background', () => {
  it('says that warnings were off', () => {
    expect(renderAfterReturn().current?.title).toBe('Warnings were off')
  })

  it('removes the hint after its duration', () => {
    const result = renderAfterReturn()

    act(() => jest.advanceTimersByTime(HINT_DURATION_MS))

    expect(result.current).toBeUndefined()
  })
})
