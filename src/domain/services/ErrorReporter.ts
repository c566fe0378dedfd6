export type ErrorReporter = {
  captureError: (error: unknown) => void
}
