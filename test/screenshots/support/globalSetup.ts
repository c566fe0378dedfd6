import type { FullConfig } from '@playwright/test'
import { startTestServers } from '../../support/testServers'
import { startPreviewServer } from './startPreviewServer'

/** Each resolves to a function that stops its servers. */
export const serverStartups: Promise<() => Promise<void>>[] = []

export default async function setUpTestRun({ workers }: FullConfig): Promise<void> {
  serverStartups.push(startPreviewServer(), startTestServers(workers))
  await Promise.all(serverStartups)
}
