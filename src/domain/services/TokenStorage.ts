export type TokenStorage = {
  deleteToken: () => Promise<void>
  getToken: () => string | null
  setToken: (token: string) => void
}
