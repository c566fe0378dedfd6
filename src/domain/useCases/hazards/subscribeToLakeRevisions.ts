import { z } from 'zod'

const INITIAL_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 30_000

const revisionEventSchema = z.object({ revision: z.number() })

export type SubscribeToLakeRevisionsDependencies = { apiUrl: string; createWebSocket: (url: string) => WebSocket }

/** The server sends the current revision on each connection, so a reconnect catches up. Returns the unsubscriber. */
export function subscribeToLakeRevisions(
  { apiUrl, createWebSocket }: SubscribeToLakeRevisionsDependencies,
  lakeId: string,
  onRevision: (revision: number) => void
): () => void {
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  let socket: WebSocket

  function openSocket(): void {
    socket = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/v1/lakes/${lakeId}/events`)
    socket.onmessage = event => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS
      onRevision(revisionEventSchema.parse(JSON.parse(event.data)).revision)
    }
    socket.onclose = () => {
      // Jitter spreads the reconnects that follow a server restart.
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs * (0.5 + Math.random() / 2))
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS)
    }
  }

  openSocket()

  return () => {
    clearTimeout(reconnectTimer)
    socket.onclose = null
    socket.onmessage = null
    socket.close()
  }
}
