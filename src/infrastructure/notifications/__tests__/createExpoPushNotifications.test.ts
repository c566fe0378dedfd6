import { NetworkError } from '@domain/entities/RequestError'
import { createExpoPushNotifications } from '../createExpoPushNotifications'

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}))

const expoNotifications = jest.requireMock('expo-notifications')
const pushNotifications = createExpoPushNotifications()

const DATA = { hazardId: 'a1' }

function setLaunchRequest(request: unknown): void {
  expoNotifications.getLastNotificationResponse.mockReturnValue({ notification: { request } })
  expoNotifications.clearLastNotificationResponse.mockImplementation(() =>
    expoNotifications.getLastNotificationResponse.mockReset()
  )
}

afterEach(() => jest.useRealTimers())

it.each([
  ['granted', { canAskAgain: true, granted: true, status: 'granted' }],
  ['undetermined', { canAskAgain: true, granted: false, status: 'denied' }],
  ['denied', { canAskAgain: false, granted: false, status: 'denied' }]
])('reads the permission %p from %p', async (expectedPermission, response) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(response)

  await expect(pushNotifications.getPermission()).resolves.toBe(expectedPermission)
})

it('returns the platform’s own token', async () => {
  expoNotifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'apns-token', type: 'ios' })

  await expect(pushNotifications.getDeviceToken()).resolves.toEqual({ platform: 'ios', token: 'apns-token' })
})

it('times out when the platform returns no token', async () => {
  jest.useFakeTimers()
  expoNotifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}))

  await expect(Promise.all([pushNotifications.getDeviceToken(), jest.runAllTimersAsync()])).rejects.toThrow(
    NetworkError
  )
})

it.each([
  ['an FCM message', { content: { data: DATA }, trigger: { type: 'push' } }],
  ['the top level of an APNs payload', { content: { data: null }, trigger: { payload: DATA, type: 'push' } }]
])('passes the data of a launching tap from %s', (_name, request) => {
  const listener = jest.fn()
  setLaunchRequest(request)

  pushNotifications.subscribeToTaps(listener)

  expect(listener).toHaveBeenCalledWith(DATA)
})

it('passes a launching tap only once', () => {
  const listener = jest.fn()
  setLaunchRequest({ content: { data: DATA }, trigger: null })
  pushNotifications.subscribeToTaps(listener)()

  pushNotifications.subscribeToTaps(listener)

  expect(listener).toHaveBeenCalledTimes(1)
})

it.each([
  [true, { shouldPlaySound: false, shouldShowBanner: false, shouldShowList: true }],
  [false, { shouldPlaySound: true, shouldShowBanner: true, shouldShowList: true }]
])('with isMuted %p, presents a notification as %j', async (isMuted, expectedBehavior) => {
  const [{ handleNotification }] = expoNotifications.setNotificationHandler.mock.lastCall

  pushNotifications.setMuted(isMuted)

  await expect(handleNotification()).resolves.toMatchObject(expectedBehavior)
})

it.each([
  [true, 1],
  [false, 0]
])('with granted %p, posts a notice %d times', async (granted, expectedCount) => {
  expoNotifications.scheduleNotificationAsync.mockClear()
  expoNotifications.getPermissionsAsync.mockResolvedValue({ granted })

  await pushNotifications.showNotice({ body: 'Body', title: 'Title' })

  expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(expectedCount)
})
