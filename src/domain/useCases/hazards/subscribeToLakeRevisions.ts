import attempt from 'lodash/attempt'
import { z } from 'zod'

const INITIAL_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 30_000

const revisionEventSchema = z.object({ revision: z.number() })

type SubscribeToLakeRevisionsDependencies = { apiUrl: string; createWebSocket: (url: string) => WebSocket }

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
      // An exception in this handler would end the app, and polling covers a message that is skipped.
      const revisionEvent = revisionEventSchema.safeParse(attempt(JSON.parse, event.data)).data
      if (revisionEvent) {
        reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS
        onRevision(revisionEvent.revision)
      }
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
