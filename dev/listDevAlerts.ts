import { z } from 'zod'
import { sendDevRequest } from './sendDevRequest'

const alertPageSchema = z.object({
  items: z.array(z.object({ data: z.record(z.string(), z.string()), title: z.string() }))
})

/** The alerts that the dev server's fake push sender has received for a user, newest first. */
export async function listDevAlerts(apiUrl: string, userId: string, fetch = globalThis.fetch) {
  const response = await sendDevRequest({ apiUrl, method: 'GET', path: `/dev/push?userId=${userId}` }, fetch)

  return alertPageSchema.parse(await response.json()).items
}
