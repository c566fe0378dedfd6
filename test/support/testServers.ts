import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import type { Readable } from 'node:stream'
import { setTimeout } from 'node:timers/promises'
import { z } from 'zod'
import { listenOnFreePort } from './listenOnFreePort'
import { createDatabaseName, dropDatabase, getDatabaseUrl, saveDemoSnapshot } from './testDatabase'

const testServerSchema = z.object({ apiUrl: z.string(), databaseName: z.string() })

export type TestServer = z.infer<typeof testServerSchema>

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server')
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python')
const HEALTH_POLL_INTERVAL_MS = 100
const STARTUP_TIMEOUT_MS = 180_000

/** Returns the server of the test worker at `workerIndex`, which starts at 0. */
export function getTestServer(workerIndex: number): TestServer {
  const server = z.array(testServerSchema).parse(JSON.parse(process.env.TEST_SERVERS ?? '[]'))[workerIndex]
  if (!server) {
    throw new Error(`TEST_SERVERS has no server for workerIndex ${workerIndex}; run the tests through their npm script`)
  }

  return server
}

/** Starts one dev server per test worker, each on a new database. Resolves to a function that removes them all. */
export async function startTestServers(workerCount: number): Promise<() => Promise<void>> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv does not exist. Run: poetry -P server install')
  }

  const instances = await Promise.all(Array.from({ length: workerCount }, spawnTestServer))

  async function stopTestServers() {
    await Promise.all(instances.map(instance => instance.stopServer()))
  }

  try {
    await Promise.all(instances.map(instance => instance.startup))
    await Promise.all(instances.map(instance => saveDemoSnapshot(instance.server.databaseName)))
  } catch (error) {
    // A failed clean-up is printed, so that it does not replace the start-up error.
    await stopTestServers().catch(console.error)
    throw error
  }
  process.env.TEST_SERVERS = JSON.stringify(instances.map(instance => instance.server))

  return stopTestServers
}

async function spawnTestServer() {
  const databaseName = createDatabaseName()
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'covewatch-data-'))
  const port = await findFreePort()
  const apiUrl = `http://127.0.0.1:${port}`
  const child = spawn(PYTHON_PATH, ['-m', 'dev'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATA_DIRECTORY: dataDirectory,
      DATABASE_URL: getDatabaseUrl(databaseName),
      HOST: '127.0.0.1',
      // Idle OpenBLAS threads spin, and take cores from the test workers.
      OPENBLAS_NUM_THREADS: '1',
      PORT: String(port),
      // Without cached bytecode, imports take most of the start-up time.
      PYTHONDONTWRITEBYTECODE: ''
    },
    stdio: ['ignore', 'ignore', 'pipe']
  })
  forwardWarningsAndErrors(child.stderr)

  async function stopServer() {
    if (child.kill('SIGKILL')) {
      await once(child, 'exit')
    }
    await rm(dataDirectory, { force: true, recursive: true })
    await dropDatabase(databaseName)
  }

  return { server: { apiUrl, databaseName }, startup: waitUntilHealthy(child, apiUrl), stopServer }
}

async function findFreePort(): Promise<number> {
  const server = createServer()
  const port = await listenOnFreePort(server)
  await once(server.close(), 'close')

  return port
}

function forwardWarningsAndErrors(serverLog: Readable): void {
  createInterface(serverLog).on('line', line => {
    if (!line.includes(' INFO ')) {
      console.error(`[api] ${line}`)
    }
  })
}

async function waitUntilHealthy(child: ChildProcess, apiUrl: string): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS
  while (!(await isHealthy(apiUrl))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`The server exited during start-up with ${child.signalCode ?? `code ${child.exitCode}`}`)
    }
    if (Date.now() > deadlineMs) {
      throw new Error(`GET ${apiUrl}/health did not succeed within ${STARTUP_TIMEOUT_MS} ms`)
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS)
  }
}

function isHealthy(apiUrl: string): Promise<boolean> {
  // The connection is refused until the server listens.
  return fetch(`${apiUrl}/health`).then(
    response => response.ok,
    () => false
  )
}
