import type { ApiSchemas } from '@/types/api'

type ErrorResponse = ApiSchemas['ErrorResponse']

/** The server answered with a 4xx or 5xx status. `body` is null when the answer came from a proxy. */
export class ApiError extends Error {
  override name = 'ApiError'
  readonly body: ErrorResponse | null
  readonly retryAfterSeconds: number | null
  readonly status: number

  constructor(status: number, body: ErrorResponse | null, retryAfterSeconds: number | null = null) {
    super(`API request failed with status ${status} and code ${body?.code ?? 'none'}`)
    this.body = body
    this.retryAfterSeconds = retryAfterSeconds
    this.status = status
  }
}

/** No complete response arrived. The server may still have handled the request. */
export class NetworkError extends Error {
  override name = 'NetworkError'
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status)
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.body?.code === code
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError ? error.status === 408 || error.status >= 500 : error instanceof NetworkError
}

/** Returns the text that a screen shows for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return 'Can’t reach Covewatch. Check your signal and try again.'
  }
  if (error instanceof ApiError) {
    return error.body?.message ?? 'Covewatch isn’t answering right now. Try again in a moment.'
  }

  return 'Something went wrong on this phone. Try again.'
}

/** Returns the text to show beside `fieldName` in a form with one field, or undefined without an error. */
export function getFieldErrorMessage(error: Error | null, fieldName: string): string | undefined {
  if (!error) {
    return undefined
  }

  return (error instanceof ApiError && error.body?.fieldErrors?.[fieldName]) || getErrorMessage(error)
}
