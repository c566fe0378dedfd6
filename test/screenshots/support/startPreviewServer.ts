import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import sirv from 'sirv'
import { listenOnFreePort } from '../../support/listenOnFreePort'

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../../dev/preview')

/** Exports dev/preview and serves it at PREVIEW_URL. Resolves to a function that stops the server. */
export async function startPreviewServer(): Promise<() => Promise<void>> {
  const outputDirectory = path.join(tmpdir(), `covewatch-preview-${randomUUID()}`)
  await promisify(execFile)('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    cwd: PREVIEW_DIRECTORY,
    // Without headless mode, `expo export` may broadcast a DHCP request to find the machine's network address.
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' }
  })

  const server = createServer(sirv(outputDirectory, { single: true }))
  process.env.PREVIEW_URL = `http://127.0.0.1:${await listenOnFreePort(server)}`

  return async () => {
    server.close()
    await rm(outputDirectory, { recursive: true })
  }
}
