import { Client } from 'pg'
import { getDatabaseUrl } from '../../support/testDatabase'

/** Gives the hazard a `source`, and no author or lake level, as the import command does. The API cannot do this. */
export async function markHazardImported(databaseName: string, hazardId: string, source: string): Promise<void> {
  const client = new Client(getDatabaseUrl(databaseName))
  await client.connect()
  try {
    await client.query('UPDATE hazards SET author_id = NULL, level_ft_at_report = NULL, source = $2 WHERE id = $1', [
      hazardId,
      source
    ])
  } finally {
    await client.end()
  }
}
