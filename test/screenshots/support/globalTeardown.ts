import { serverStartups } from './globalSetup'

/** Also runs when the set-up failed or was interrupted. A failed start-up has already cleaned up after itself. */
export default async function tearDownTestRun(): Promise<void> {
  for (const startup of await Promise.allSettled(serverStartups)) {
    if (startup.status === 'fulfilled') {
      await startup.value()
    }
  }
}
