import type { LocationAccuracy } from '@domain/services/LocationProvider'
import * as Location from 'expo-location'
import { watchExpoLocation } from '../watchExpoLocation'

jest.mock('expo-location')

const watchPositionAsync = jest.mocked(Location.watchPositionAsync)
const hasServicesEnabledAsync = jest.mocked(Location.hasServicesEnabledAsync)
const subscription = { remove: jest.fn() }
const errorReporter = { captureError: jest.fn() }

function startWatcher(accuracy: LocationAccuracy = 'high') {
  const onFix = jest.fn()
  const onUnavailable = jest.fn()
  const stopWatcher = watchExpoLocation(errorReporter, { accuracy, onFix, onUnavailable })

  return { onFix, onUnavailable, stopWatcher }
}

function emitLocation(overrides: Partial<Location.LocationObjectCoords> = {}) {
  watchPositionAsync.mock.lastCall?.[1]({
    coords: {
      accuracy: 4,
      altitude: null,
      altitudeAccuracy: null,
      heading: 12,
      latitude: 45,
      longitude: -68,
      speed: 9,
      ...overrides
    },
    timestamp: 1000
  })
}

function emitStreamError() {
  watchPositionAsync.mock.lastCall?.[2]?.('Cannot obtain current location')
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  hasServicesEnabledAsync.mockResolvedValue(true)
  watchPositionAsync.mockResolvedValue(subscription)
})

afterEach(() => jest.useRealTimers())

it('requests GPS fixes even while the device is stationary', () => {
  startWatcher()

  expect(watchPositionAsync.mock.lastCall?.[0]).toMatchObject({ accuracy: Location.Accuracy.High, distanceInterval: 0 })
})

it('requests the best accuracy for navigation', () => {
  startWatcher('navigation')

  expect(watchPositionAsync.mock.lastCall?.[0]).toMatchObject({ accuracy: Location.Accuracy.BestForNavigation })
})

it('converts a location to a fix', () => {
  const { onFix } = startWatcher()

  emitLocation()

  expect(onFix).toHaveBeenCalledWith({
    accuracyMeters: 4,
    courseDegrees: 12,
    position: { lat: 45, lng: -68 },
    speedMps: 9,
    timestampMs: 1000
  })
})

it.each([null, -1, 0])('treats an accuracy of %p as unknown', accuracy => {
  const { onFix } = startWatcher()

  emitLocation({ accuracy })

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ accuracyMeters: null }))
})

it.each([null, -1, 0])('treats a heading of %p as unknown', heading => {
  const { onFix } = startWatcher()

  emitLocation({ heading })

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ courseDegrees: null }))
})

it.each([null, -1])('treats a speed of %p as unknown', speed => {
  const { onFix } = startWatcher()

  emitLocation({ speed })

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ speedMps: null }))
})

it.each([
  [0, null],
  [-1, 0],
  [12, 0]
])('with a heading of %d, converts a speed of 0 to %p', (heading, expectedSpeedMps) => {
  const { onFix } = startWatcher()

  emitLocation({ heading, speed: 0 })

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ speedMps: expectedSpeedMps }))
})

it('does not call onUnavailable while location services are on', async () => {
  const { onUnavailable } = startWatcher()

  await jest.advanceTimersByTimeAsync(60_000)

  expect(onUnavailable).not.toHaveBeenCalled()
})

it('calls onUnavailable when location services are off at the start', async () => {
  hasServicesEnabledAsync.mockResolvedValue(false)
  const { onUnavailable } = startWatcher()

  await jest.advanceTimersByTimeAsync(0)

  expect(onUnavailable).toHaveBeenCalledTimes(1)
})

it('calls onUnavailable within 10 s after location services are turned off', async () => {
  const { onUnavailable } = startWatcher()
  hasServicesEnabledAsync.mockResolvedValue(false)

  await jest.advanceTimersByTimeAsync(10_000)

  expect(onUnavailable).toHaveBeenCalledTimes(1)
})

it('reports the error of a watcher that fails to start', async () => {
  const error = new Error('Location request has been rejected')
  watchPositionAsync.mockRejectedValue(error)
  startWatcher()

  await jest.advanceTimersByTimeAsync(0)

  expect(errorReporter.captureError).toHaveBeenCalledWith(error)
})

it('calls onUnavailable when the watcher fails to start', async () => {
  watchPositionAsync.mockRejectedValue(new Error('Location request has been rejected'))
  const { onUnavailable } = startWatcher()

  await jest.advanceTimersByTimeAsync(0)

  expect(onUnavailable).toHaveBeenCalledTimes(1)
})

it('restarts the native watcher once after a stream error', async () => {
  startWatcher()
  emitStreamError()

  await jest.advanceTimersByTimeAsync(60_000)

  expect(watchPositionAsync).toHaveBeenCalledTimes(2)
})

it('does not restart the native watcher after the stop call', async () => {
  const { stopWatcher } = startWatcher()
  emitStreamError()
  stopWatcher()

  await jest.advanceTimersByTimeAsync(60_000)

  expect(watchPositionAsync).toHaveBeenCalledTimes(1)
})

it('removes a native watcher that starts after the stop call', async () => {
  startWatcher().stopWatcher()

  await jest.advanceTimersByTimeAsync(0)

  expect(subscription.remove).toHaveBeenCalledTimes(1)
})

it('delivers no fix after the stop call', () => {
  const { onFix, stopWatcher } = startWatcher()
  stopWatcher()

  emitLocation()

  expect(onFix).not.toHaveBeenCalled()
})
