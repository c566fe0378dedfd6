import { createDeviceServices } from '../createDeviceServices'

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('@sentry/react-native', () => ({}))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))
jest.mock('react-native-maps', () => ({}))
jest.mock('react-native-nitro-modules', () => ({}))

it.each(['', 'api.example.com', 'https://'])('names the setting when apiUrl is %p', apiUrl => {
  expect(() => createDeviceServices(apiUrl)).toThrow("EXPO_PUBLIC_API_URL must be the server's origin")
})

it('removes a trailing slash from apiUrl', () => {
  expect(createDeviceServices('https://api.example.com/').apiUrl).toBe('https://api.example.com')
})
