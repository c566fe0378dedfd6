// Defined by NetworkEnvironment.js.
declare const nodeFetch: typeof fetch
declare const NodeWebSocket: typeof WebSocket
