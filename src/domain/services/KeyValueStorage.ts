/** Synchronous and durable: a value is stored when `set` returns. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined
  remove: (key: string) => void
  set: (key: string, value: string) => void
}
