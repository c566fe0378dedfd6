import * as Location from 'expo-location'
import { createExpoLocationProvider } from '../createExpoLocationProvider'

jest.mock('expo-location')

const locationProvider = createExpoLocationProvider({ captureError: jest.fn() })

it('resolves to the status of the permission request', async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({
    canAskAgain: false,
    expires: 'never',
    granted: false,
    status: Location.PermissionStatus.DENIED
  })

  await expect(locationProvider.requestPermission()).resolves.toBe('denied')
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

  await expect(locationProvider.getPermission()).resolves.toBe(expectedPermission)
})

it('reads an expired one-time permission on Android as undetermined', async () => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({
    canAskAgain: true,
    expires: 'never',
    granted: false,
    status: Location.PermissionStatus.DENIED
  })

  await expect(locationProvider.getPermission()).resolves.toBe('undetermined')
})
