import { randomBytes } from 'node:crypto'
import { Client } from 'pg'

type Table = { columns: string; name: string }

const CONFIGURED_DATABASE_URL = process.env.DATABASE_URL || 'postgresql://postgres@localhost:5432/covewatch'

/** Tables that tests only read. A reset skips them; on the gauge tables it would deadlock with the ingestion job. */
const READ_ONLY_TABLES = ['alembic_version', 'lake_boundaries', 'lake_gauges', 'lake_level_readings', 'lake_subdivisions', 'lakes', 'spatial_ref_sys']

/** Tables that describe the demo lakes and refer to no user. A reset always restores their demo rows. */
const LAKE_CONTENT_TABLES = ['fuel_reports', 'lake_fishing', 'marinas']

export function createDatabaseName(): string {
  return `covewatch_app_test_${randomBytes(6).toString('hex')}`
}

/** Returns the URL of `databaseName` on the server in DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  // `URL` rejects the empty host of a Unix socket address.
  return CONFIGURED_DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`)
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runWithClient('postgres', client => client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`))
}

/** Copies the demo rows to the schema `snapshot`, from which `resetDatabase` restores them. */
export function saveDemoSnapshot(databaseName: string): Promise<void> {
  return runWithClient(databaseName, async client => {
    await client.query('CREATE SCHEMA snapshot')
    for (const { columns, name } of await listWritableTables(client)) {
      await client.query(`CREATE TABLE snapshot.${name} AS SELECT ${columns} FROM ${name}`)
    }
  })
}

/** Leaves the demo lakes and, if `hasDemoHazards` is true, the demo hazards with their authors and votes. */
export function resetDatabase(databaseName: string, { hasDemoHazards }: { hasDemoHazards: boolean }): Promise<void> {
  return runWithClient(databaseName, async client => {
    // The replica role turns foreign key checks off, so the order of the tables does not matter.
    await client.query('BEGIN; SET LOCAL session_replication_role = replica')
    for (const { columns, name } of await listWritableTables(client)) {
      await client.query(`DELETE FROM ${name}`)
      if (hasDemoHazards || LAKE_CONTENT_TABLES.includes(name)) {
        await client.query(`INSERT INTO ${name} (${columns}) SELECT ${columns} FROM snapshot.${name}`)
      }
    }
    await client.query('COMMIT')
  })
}

async function listWritableTables(client: Client): Promise<Table[]> {
  const { rows } = await client.query<Table>(
    `SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ', ') AS columns
     FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER' AND table_name <> ALL($1)
     GROUP BY table_name`,
    [READ_ONLY_TABLES]
  )

  return rows
}

async function runWithClient(databaseName: string, callback: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client(getDatabaseUrl(databaseName))
  await client.connect()
  try {
    await callback(client)
  } finally {
    await client.end()
  }
}
