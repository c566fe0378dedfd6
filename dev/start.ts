import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { createServer } from 'node:net'
import { networkInterfaces } from 'node:os'
import { parseArgs } from 'node:util'
import { runCommands } from './runCommands'

const API_PORT = Number(process.env.PORT || 8000)
const PHONE_PORT = 8081
const PREVIEW_PORT = 8082

function exitWithError(message: string): never {
  console.error(`Error: ${message}`)
  process.exit(1)
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat()

  return (
    addresses.find(address => address?.family === 'IPv4' && !address.internal)?.address ??
    exitWithError('This machine has no network address. Connect it to the same network as the phone.')
  )
}

async function checkPortIsFree(port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host)
  server.on('error', error => exitWithError(`Port ${port} is not available (${error.message}). Stop what is using it.`))
  await once(server, 'listening')
  await once(server.close(), 'close')
}

async function main(): Promise<void> {
  const isLan = parseArgs({ options: { lan: { default: false, type: 'boolean' } } }).values.lan
  const listenHost = isLan ? '0.0.0.0' : '127.0.0.1'
  const hostname = isLan ? getLanAddress() : 'localhost'
  const expoHostFlag = isLan ? '--lan' : '--localhost'
  const expoEnvironment = {
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_DEV_API_PORT: API_PORT
  }

  if (!existsSync('server/.venv/bin/covewatch')) {
    exitWithError("The server's packages are not installed. Run: poetry -P server install")
  }
  for (const port of [API_PORT, PHONE_PORT, PREVIEW_PORT]) {
    await checkPortIsFree(port, listenHost)
  }

  console.log(`
  Browser preview   http://${hostname}:${PREVIEW_PORT}
  Metro for phones  http://${hostname}:${PHONE_PORT}
  API               http://${hostname}:${API_PORT}

  The first load compiles the app and can take a minute.
  Sign-in codes appear in this log. Press Ctrl-C to stop.
`)

  process.exitCode = await runCommands([
    { command: '.venv/bin/python -m dev', cwd: 'server', env: { HOST: listenHost, PORT: API_PORT }, name: 'api' },
    {
      command: `expo start dev/phone --dev-client ${expoHostFlag} --port ${PHONE_PORT}`,
      env: expoEnvironment,
      name: 'phone'
    },
    {
      command: `expo start dev/preview ${expoHostFlag} --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
      name: 'preview'
    }
  ])
}

void main()
