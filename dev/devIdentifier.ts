import { z } from 'zod'
import { sendDevRequest } from './sendDevRequest'

const IDENTIFIER_PATH = '/dev/providers/fishId'

const identifierSchema = z.object({
  callCount: z.number(),
  failureMode: z.enum(['none', 'unavailable', 'timeout', 'no_fish'])
})

export type DevIdentifier = z.infer<typeof identifierSchema>

export type IdentifierFailureMode = DevIdentifier['failureMode']

/** Reads the dev server's fake fish identifier. `callCount` runs from the start of the server. */
export async function getDevIdentifier(apiUrl: string, fetch = globalThis.fetch): Promise<DevIdentifier> {
  const response = await sendDevRequest({ apiUrl, method: 'GET', path: IDENTIFIER_PATH }, fetch)

  return identifierSchema.parse(await response.json())
}

export async function setDevIdentifier(
  apiUrl: string,
  failureMode: IdentifierFailureMode,
  fetch = globalThis.fetch
): Promise<void> {
  await sendDevRequest({ apiUrl, body: { failureMode }, method: 'PUT', path: IDENTIFIER_PATH }, fetch)
}
