export type Connectivity = {
  isOnline: () => boolean
  /** Calls `listener` only when the value changes. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void
}
