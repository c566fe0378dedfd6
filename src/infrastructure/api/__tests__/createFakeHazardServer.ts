import { buildHazard } from '@domain/__tests__/builders'
import type { Hazard } from '@domain/entities/Hazard'

// The line after the headers of the first part. React Native's FormData type has no `get`.
const MULTIPART_CONTENT_PATTERN = /\r\n\r\n(.*)\r\n/

/** Applies hazard writes with the replay rules of the API. A photo's `photoUrl` is the text of its file. */
export function createFakeHazardServer() {
  const hazardsById = new Map<string, Hazard>()
  const deletedIds = new Set<string>()
  let revision = 0

  function saveHazard(hazard: Hazard) {
    revision += 1
    hazardsById.set(hazard.id, { ...hazard, revision })

    return Response.json(hazardsById.get(hazard.id))
  }

  function buildMissingResponse(hazardId: string) {
    return Response.json({ code: 'missing', message: 'Missing' }, { status: deletedIds.has(hazardId) ? 410 : 404 })
  }

  async function handleRequest(request: Request) {
    if (request.method === 'POST') {
      const { clientId, ...fields } = await request.json()

      return deletedIds.has(clientId)
        ? buildMissingResponse(clientId)
        : saveHazard(hazardsById.get(clientId) ?? buildHazard({ ...fields, id: clientId }))
    }

    const [hazardId = '', subresource] = new URL(request.url).pathname.split('/').slice(3)
    const hazard = hazardsById.get(hazardId)
    if (!hazard) {
      return buildMissingResponse(hazardId)
    }
    if (request.method === 'PATCH') {
      return saveHazard({ ...hazard, ...(await request.json()) })
    }
    if (request.method === 'PUT') {
      return saveHazard({ ...hazard, photoUrl: MULTIPART_CONTENT_PATTERN.exec(await request.text())?.[1] ?? null })
    }
    if (subresource === 'photo') {
      return saveHazard({ ...hazard, photoUrl: null })
    }

    hazardsById.delete(hazardId)
    deletedIds.add(hazardId)

    return new Response(null, { status: 204 })
  }

  return { handleRequest, hazardsById }
}
