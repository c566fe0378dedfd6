import type { ErrorReporter } from '@domain/services/ErrorReporter'
import * as Sentry from '@sentry/react-native'
import { redactText } from './redactText'

type SentrySettings = { appVersion: string; dsn: string | undefined }

/** Without a `dsn` the SDK is not initialized, and it discards captured errors. */
export function createSentryErrorReporter({ appVersion, dsn }: SentrySettings): ErrorReporter {
  if (dsn) {
    Sentry.init({
      attachScreenshot: false,
      attachViewHierarchy: false,
      beforeSend: redactEvent,
      dsn,
      // The native SDKs record request URLs as breadcrumbs and run no JavaScript callback, but they apply this limit.
      maxBreadcrumbs: 0,
      release: `covewatch@${appVersion}`,
      sendDefaultPii: false
    })
  }

  return {
    captureError: error => {
      Sentry.captureException(error)
    }
  }
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { breadcrumbs, exception, extra, logentry, message, request, transaction, user, ...metadata } = event

  return {
    ...metadata,
    exception: exception && {
      values: exception.values?.map(entry => ({ ...entry, value: entry.value && redactText(entry.value) }))
    },
    message: message && redactText(message)
  }
}
