import type { AppServices } from '@/types/services'
import { NetworkError } from '@domain/entities/RequestError'
import type { ApiClient } from '@domain/services/ApiClient'

const FILE_NAME_PATTERN = /filename="([\w-]+\.gpx)"/
const DEFAULT_FILE_NAME = 'hazards.gpx'

type ExportHazardsGpxDependencies = Pick<AppServices, 'shareFile'> & { api: ApiClient }

/** Opens the share sheet with the lake's hazards as waypoints, unless it has none. */
export async function exportHazardsGpx(
  { api, shareFile }: ExportHazardsGpxDependencies,
  lakeId: string
): Promise<'shared' | 'empty'> {
  const { data: content, response } = await api.GET('/v1/lakes/{lake_id}/hazards.gpx', {
    params: { path: { lake_id: lakeId } },
    parseAs: 'text'
  })
  // On Android, expo/fetch resolves with a truncated body when the connection is lost.
  if (!content?.trimEnd().endsWith('</gpx>')) {
    throw new NetworkError('The GPX document has no closing tag')
  }
  if (!content.includes('<wpt ')) {
    return 'empty'
  }

  await shareFile({
    content,
    mimeType: 'application/gpx+xml',
    name: response.headers.get('Content-Disposition')?.match(FILE_NAME_PATTERN)?.[1] ?? DEFAULT_FILE_NAME,
    uniformTypeIdentifier: 'com.topografix.gpx'
  })

  return 'shared'
}
