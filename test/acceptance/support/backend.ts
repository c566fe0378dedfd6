import { createTestBackend } from '../../support/createTestBackend'
import { getTestServer } from '../../support/testServers'

export const testServer = getTestServer(Number(process.env.JEST_WORKER_ID) - 1)

export const backend = createTestBackend(testServer.apiUrl, nodeFetch)
