import { getResponseData, type ApiClient } from '@domain/services/ApiClient'
import type { PackApi } from '@domain/services/PackApi'
import type { PackFile } from '@domain/services/PackStorage'
import { requestDepthTile } from '@domain/services/requestDepthTile'
import sumBy from 'lodash/sumBy'
import { createOpenApiClient, type ResponseReader } from './createOpenApiClient'

const MD5_HEADER = 'Covewatch-Content-MD5'

type ClientDependencies = Parameters<typeof createOpenApiClient>[0]

export function createPackApi(dependencies: ClientDependencies): PackApi {
  const jsonApi = createOpenApiClient(dependencies)

  return {
    fetchData: ({ chartVersion, lakeId }, signal) =>
      fetchFile(dependencies, api =>
        api.GET('/v1/lakes/{lake_id}/offline-pack/data', {
          params: { path: { lake_id: lakeId }, query: { chartVersion } },
          signal
        })
      ),
    fetchManifest: (lakeId, signal) =>
      getResponseData(
        jsonApi.GET('/v1/lakes/{lake_id}/offline-pack', { params: { path: { lake_id: lakeId } }, signal })
      ),
    fetchTile: (lakeId, tileUrlTemplate, tile, signal) =>
      fetchFile(dependencies, api => requestDepthTile(api, { lakeId, signal, tile, tileUrlTemplate }))
  }
}

/**
 * Sends one request with the API client's token, timeout and errors. The client decodes every body as text, so a
 * successful one is taken as bytes first, and the client receives an empty response.
 */
async function fetchFile(
  dependencies: ClientDependencies,
  sendRequest: (api: ApiClient) => Promise<unknown>
): Promise<PackFile> {
  const file: PackFile = { bytes: new Uint8Array(), md5: null }

  const readResponse: ResponseReader = async (response, restartTimeout) => {
    // A large file can take minutes on a slow connection, so only a stall times out.
    file.bytes = await readBytes(response, restartTimeout)
    file.md5 = response.headers.get(MD5_HEADER)

    return new Response(null, { status: 204 })
  }
  await sendRequest(createOpenApiClient(dependencies, readResponse))

  return file
}

async function readBytes({ body }: Response, onChunk: () => void): Promise<PackFile['bytes']> {
  if (!body) {
    return new Uint8Array()
  }

  const reader = body.getReader()
  const chunks: Uint8Array[] = []
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value)
    onChunk()
  }

  const bytes = new Uint8Array(sumBy(chunks, 'length'))
  let offset = 0
  for (const chunk of chunks) {
    bytes.set(chunk, offset)
    offset += chunk.length
  }

  return bytes
}
