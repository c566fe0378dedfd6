import { act } from '@testing-library/react-native'
import { AppState, DeviceEventEmitter, type AppStateStatus } from 'react-native'

/** Makes React Native's AppState mock, which drops its listeners, deliver the changes from `setAppState`. */
export function resetAppState(): void {
  AppState.currentState = 'active'
  jest
    .mocked(AppState)
    .addEventListener.mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState:${type}`, listener)
    )
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status
  await act(async () => DeviceEventEmitter.emit('appState:change', status))
}
