import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { createNetInfoConnectivity } from '../createNetInfoConnectivity'

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
)

const DISCONNECTED_STATE: NetInfoState = {
  details: null,
  isConnected: false,
  isInternetReachable: false,
  type: NetInfoStateType.none
}

// With its reachability request disabled, NetInfo always reports `isInternetReachable: false` on iOS.
const CELLULAR_STATE: NetInfoState = {
  details: { carrier: null, cellularGeneration: null, isConnectionExpensive: true },
  isConnected: true,
  isInternetReachable: false,
  type: NetInfoStateType.cellular
}

function emitState(state: NetInfoState) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state)
}

beforeEach(() => jest.clearAllMocks())

it('disables the reachability request', () => {
  createNetInfoConnectivity()

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false)
})

it('is online before the first state arrives', () => {
  expect(createNetInfoConnectivity().isOnline()).toBe(true)
})

it('is online when the connection type is unknown', () => {
  const connectivity = createNetInfoConnectivity()
  emitState(DISCONNECTED_STATE)

  emitState({ details: null, isConnected: false, isInternetReachable: null, type: NetInfoStateType.unknown })

  expect(connectivity.isOnline()).toBe(true)
})

it('is offline without a connection', () => {
  const connectivity = createNetInfoConnectivity()

  emitState(DISCONNECTED_STATE)

  expect(connectivity.isOnline()).toBe(false)
})

it('calls a listener only when the value changes', () => {
  const listener = jest.fn()
  createNetInfoConnectivity().subscribe(listener)

  emitState(CELLULAR_STATE)
  emitState(DISCONNECTED_STATE)
  emitState(DISCONNECTED_STATE)
  emitState(CELLULAR_STATE)

  expect(listener.mock.calls).toEqual([[false], [true]])
})

it('does not call a listener after it unsubscribes', () => {
  const listener = jest.fn()
  const unsubscribe = createNetInfoConnectivity().subscribe(listener)
  unsubscribe()

  emitState(DISCONNECTED_STATE)

  expect(listener).not.toHaveBeenCalled()
})

it('refreshes the state when the app returns to the foreground', () => {
  createNetInfoConnectivity()

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active')

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)
})
