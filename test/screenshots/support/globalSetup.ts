import type { FullConfig } from '@playwright/test'
import { startTestServers } from '../../support/testServers'
import { startPreviewServer } from './startPreviewServer'

export default async function setUpTestRun({ workers }: FullConfig): Promise<() => Promise<void>> {
  const results = await Promise.allSettled([startPreviewServer(), startTestServers(workers)])

  async function tearDownTestRun() {
    await Promise.all(
      results.filter(result => result.status === 'fulfilled').map(({ value: stopServer }) => stopServer())
    )
  }

  const failure = results.find(result => result.status === 'rejected')
  if (failure) {
    await tearDownTestRun()
    throw failure.reason
  }

  return tearDownTestRun
}
