import * as Sentry from '@sentry/react-native'
import { createSentryErrorReporter } from '../createSentryErrorReporter'

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn(), init: jest.fn() }))

const SETTINGS = { appVersion: '1.2.3', dsn: 'https://key@sentry.example.com/1' }

function getSentryOptions() {
  createSentryErrorReporter(SETTINGS)

  return jest.mocked(Sentry.init).mock.lastCall?.[0]
}

function applyBeforeSend(event: Omit<Sentry.ErrorEvent, 'type'>) {
  return getSentryOptions()?.beforeSend?.({ ...event, type: undefined }, {})
}

beforeEach(() => jest.clearAllMocks())

it.each([undefined, ''])('does not initialize Sentry when the DSN is %p', dsn => {
  createSentryErrorReporter({ ...SETTINGS, dsn })

  expect(Sentry.init).not.toHaveBeenCalled()
})

it('passes a captured error to Sentry', () => {
  const error = new Error('Unexpected state')

  createSentryErrorReporter(SETTINGS).captureError(error)

  expect(Sentry.captureException).toHaveBeenCalledWith(error)
})

it('tags events with the release', () => {
  expect(getSentryOptions()?.release).toBe('covewatch@1.2.3')
})

it('turns off the data that native SDKs attach without calling beforeSend', () => {
  expect(getSentryOptions()).toMatchObject({
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false
  })
})

it('removes the fields of an event that hold user data', () => {
  const event = applyBeforeSend({
    breadcrumbs: [{ data: { url: 'https://api.example.com/v1/lakes?bbox=1,2,3,4' }, type: 'http' }],
    extra: { position: { lat: 45.7612, lng: -68.7931 } },
    release: 'covewatch@1.2.3',
    request: { headers: { Authorization: 'Bearer token' } },
    transaction: '/report?lat=45.7612',
    user: { email: 'boater@example.com' }
  })

  expect(event).toEqual({ release: 'covewatch@1.2.3' })
})

it('redacts the value of an exception and keeps its stack trace', () => {
  const stacktrace = { frames: [{ filename: 'app:///main.jsbundle', lineno: 1 }] }

  const event = applyBeforeSend({ exception: { values: [{ stacktrace, value: 'No lake at 45.7612' }] } })

  expect(event).toEqual({ exception: { values: [{ stacktrace, value: 'No lake at [number]' }] } })
})

it('redacts the message of an event', () => {
  expect(applyBeforeSend({ message: 'No account for boater@example.com' })).toEqual({
    message: 'No account for [email]'
  })
})
