import type { LocationAccuracy } from '@domain/services/LocationProvider'
import * as Location from 'expo-location'
import { createExpoLocationProvider } from '../createExpoLocationProvider'

jest.mock('expo-location')

const watchPositionAsync = jest.mocked(Location.watchPositionAsync)
const hasServicesEnabledAsync = jest.mocked(Location.hasServicesEnabledAsync)
const subscription = { remove: jest.fn() }
const errorReporter = { captureError: jest.fn() }

function startWatcher(accuracy: LocationAccuracy = 'high') {
  const onFix = jest.fn()
  const onUnavailable = jest.fn()
  const stopWatcher = createExpoLocationProvider(errorReporter).watchFixes(onFix, onUnavailable, accuracy)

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

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  hasServicesEnabledAsync.mockResolvedValue(true)
  watchPositionAsync.mockResolvedValue(subscription)
})

afterEach(() => jest.useRealTimers())

it('resolves to the status of the permission request', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({
    canAskAgain: false,
    expires: 'never',
    granted: false,
    status: Location.PermissionStatus.DENIED
  })

  await expect(createExpoLocationProvider(errorReporter).requestPermission()).resolves.toBe('denied')
})

it.each<[string, Partial<Location.LocationPermissionResponse>]>([
  ['approximate', { ios: { accuracy: 'reduced', scope: 'whenInUse' } }],
  ['approximate', { android: { accuracy: 'coarse' } }],
  ['granted', { ios: { accuracy: 'full', scope: 'whenInUse' } }],
  ['granted', { android: { accuracy: 'fine' } }]
])('reads the permission %p from %j', async (expectedPermission, details) => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
    canAskAgain: true,
    expires: 'never',
    granted: true,
    status: Location.PermissionStatus.GRANTED,
    ...details
  })

  await expect(createExpoLocationProvider(errorReporter).getPermission()).resolves.toBe(expectedPermission)
})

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

it('reports a watcher that fails to start', async () => {
  const error = new Error('Location request has been rejected')
  watchPositionAsync.mockRejectedValue(error)
  const { onUnavailable } = startWatcher()

  await jest.advanceTimersByTimeAsync(0)

  expect(errorReporter.captureError).toHaveBeenCalledWith(error)
  expect(onUnavailable).toHaveBeenCalledTimes(1)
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
