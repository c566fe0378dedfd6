import { startTestServers } from '../../support/testServers'

declare global {
  var stopTestServers: () => Promise<void>
}

const SIGINT_EXIT_CODE = 130

export default async function setUpTestRun({ maxWorkers }: { maxWorkers: number }): Promise<void> {
  const startup = startTestServers(maxWorkers)
  // Jest skips the global teardown on Ctrl-C.
  process.on(
    'SIGINT',
    () => void startup.then(stopServers => stopServers()).finally(() => process.exit(SIGINT_EXIT_CODE))
  )
  globalThis.stopTestServers = await startup
}
