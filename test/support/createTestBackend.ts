import type { ApiSchemas } from '@/types/api'
import type { paths } from '@/types/api.generated'
import { getResponseData } from '@domain/services/ApiClient'
import { randomUUID } from 'node:crypto'
import createClient from 'openapi-fetch'
import { z } from 'zod'
import { createDevSession, type TestLogin } from '../../dev/createDevSession'
import { LOON_POND_POSITION } from '../../dev/demoPositions'
import { getDevIdentifier, setDevIdentifier, type IdentifierFailureMode } from '../../dev/devIdentifier'
import { listDevAlerts } from '../../dev/listDevAlerts'
import { PROVIDER_NAMES, setDevProvider, type DevProvider, type ProviderName } from '../../dev/setDevProvider'
import { setDevSubscription, type DevSubscription } from '../../dev/setDevSubscription'
import { createAnglerActions } from './createAnglerActions'
import { buildPhotoForm, TEST_PHOTO_PATH } from './testPhoto'

export type TestBackend = ReturnType<typeof createTestBackend>

export type TestUser = Awaited<ReturnType<TestBackend['createUser']>>

const mailboxSchema = z.object({ items: z.array(z.object({ body: z.string(), subject: z.string() })) })

/** Calls the server directly, as other users' phones do. A request rejects on any 4xx or 5xx status. */
export function createTestBackend(apiUrl: string, fetch: typeof globalThis.fetch) {
  function createApiClient(headers?: Record<string, string>) {
    const api = createClient<paths>({ baseUrl: apiUrl, fetch, headers })
    api.use({
      async onResponse({ request, response }) {
        if (!response.ok) {
          throw new Error(
            `${request.method} ${request.url} failed with status ${response.status}: ${await response.text()}`
          )
        }
      }
    })

    return api
  }

  async function createUser({ email = createUniqueEmail(), plan, role = 'user' }: Partial<TestLogin> = {}) {
    const session = await createDevSession(apiUrl, { email, plan, role }, fetch)
    const api = createApiClient({ Authorization: `Bearer ${session.token}` })

    return {
      ...createAnglerActions(api),
      api,
      enableAlerts: () => api.PUT('/v1/me/alert-settings', { body: { isEnabled: true } }),
      flagFuelReport: (reportId: string) =>
        api.POST('/v1/fuel-reports/{fuel_report_id}/flags', { params: { path: { fuel_report_id: reportId } } }),
      getAlertSettings: () => getResponseData(api.GET('/v1/me/alert-settings')),
      getHazard: (hazardId: string) =>
        getResponseData(api.GET('/v1/hazards/{hazard_id}', buildHazardOptions(hazardId))),
      listAlerts: () => listDevAlerts(apiUrl, session.user.id, fetch),
      listOwnHazards: async () => (await getResponseData(api.GET('/v1/me/hazards'))).items,
      /** Defaults to a rock at `LOON_POND_POSITION`. */
      reportHazard: (fields: Partial<ApiSchemas['HazardCreate']> = {}) =>
        getResponseData(
          api.POST('/v1/hazards', { body: { clientId: randomUUID(), type: 'rock', ...LOON_POND_POSITION, ...fields } })
        ),
      session,
      setSubscription: (subscription: DevSubscription) =>
        setDevSubscription(apiUrl, session.token, subscription, fetch),
      uploadHazardPhoto: (hazardId: string) =>
        getResponseData(
          api.PUT('/v1/hazards/{hazard_id}/photo', {
            ...buildHazardOptions(hazardId),
            body: { file: TEST_PHOTO_PATH },
            bodySerializer: () => buildPhotoForm()
          })
        ),
      voteOnHazard: (hazardId: string, kind: ApiSchemas['VoteKind']) =>
        getResponseData(api.POST('/v1/hazards/{hazard_id}/votes', { ...buildHazardOptions(hazardId), body: { kind } }))
    }
  }

  /** Newest first. Mail outlives a database reset, so give each test its own `email`. */
  async function listMail(email: string) {
    const response = await fetch(`${apiUrl}/dev/mail?to=${encodeURIComponent(email)}`)

    return mailboxSchema.parse(await response.json()).items
  }

  async function getSignInCode(email: string): Promise<string> {
    const [message] = await listMail(email)
    const code = message?.subject.match(/\d{6}/)?.[0]
    if (!code) {
      throw new Error(`The latest mail to ${email} has no sign-in code; its subject is ${message?.subject}`)
    }

    return code
  }

  const guestApi = createApiClient()

  async function getLake(lakeName: string) {
    const [lake] = (await getResponseData(guestApi.GET('/v1/lakes', { params: { query: { query: lakeName } } }))).items
    if (!lake) {
      throw new Error(`No demo lake is named ${lakeName}`)
    }

    return lake
  }

  async function buildLakeOptions(lakeName: string) {
    return { params: { path: { lake_id: (await getLake(lakeName)).id } } }
  }

  async function getForecast(lakeName: string) {
    return getResponseData(guestApi.GET('/v1/lakes/{lake_id}/forecast', await buildLakeOptions(lakeName)))
  }

  /** The public reports of every marina on the lake. */
  async function listFuelReports(lakeName: string) {
    const { items } = await getResponseData(
      guestApi.GET('/v1/lakes/{lake_id}/marinas', await buildLakeOptions(lakeName))
    )

    return items.flatMap(marina => marina.fuels).flatMap(fuel => fuel.reports)
  }

  function setProvider(name: ProviderName, provider: DevProvider): Promise<void> {
    return setDevProvider(apiUrl, name, provider, fetch)
  }

  function setIdentifier(failureMode: IdentifierFailureMode): Promise<void> {
    return setDevIdentifier(apiUrl, failureMode, fetch)
  }

  /** Counts from the start of the server, so compare two readings. */
  async function countIdentifierCalls(): Promise<number> {
    return (await getDevIdentifier(apiUrl, fetch)).callCount
  }

  /** A failure mode lives in the server's process, so it outlives a database reset. */
  async function resetProviders(): Promise<void> {
    await Promise.all([
      setIdentifier('none'),
      ...PROVIDER_NAMES.map(name => setProvider(name, { failureMode: 'none' }))
    ])
  }

  return {
    countIdentifierCalls,
    createUser,
    getForecast,
    getLake,
    getSignInCode,
    guestApi,
    listFuelReports,
    listMail,
    resetProviders,
    setIdentifier,
    setProvider
  }
}

export function createUniqueEmail(): string {
  return `boater-${randomUUID().slice(0, 8)}@example.com`
}

function buildHazardOptions(hazardId: string) {
  return { params: { path: { hazard_id: hazardId } } }
}
