/** The dev server runs on the machine that serves the bundle; `hostname` is that machine's name. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8000}`
}
