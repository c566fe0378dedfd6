import { randomBytes } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'
import { Client, DatabaseError } from 'pg'

type Table = { columns: string; name: string }

/** `fingerprint` is that of the table when it last held exactly its demo rows. */
type SnapshotTable = Table & { fingerprint: string | null }

const CONFIGURED_DATABASE_URL = process.env.DATABASE_URL || 'postgresql://postgres@localhost:5432/covewatch'

/** Tables that no test changes. A reset skips them. */
const READ_ONLY_TABLES = [
  'alembic_version',
  'depth_chart_blocks',
  'depth_chart_contours',
  'fish_species',
  'job_runs',
  'lake_boundaries',
  'lake_subdivisions',
  'spatial_ref_sys'
]

/** Tables that describe the demo lakes and refer to no user. A reset always restores their demo rows. */
const LAKE_CONTENT_TABLES = [
  'depth_charts',
  'fishing_zones',
  'fuel_reports',
  'lake_fishing',
  'lake_gauges',
  'lake_level_readings',
  'lakes',
  'marinas'
]

const LOCK_NOT_AVAILABLE_CODE = '55P03'
const LOCK_RETRY_DELAY_MS = 50

// Each write gives a row a new `xmin`, so this changes with any insert, update or delete. It is null for an empty table.
const FINGERPRINT_SQL = "count(*) || ':' || sum(xmin::text::bigint)"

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
    await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ; CREATE SCHEMA snapshot')
    await client.query('CREATE TABLE snapshot.tables (name text, columns text, fingerprint text)')
    for (const { columns, name } of await listWritableTables(client)) {
      await client.query(`CREATE TABLE snapshot.${name} AS SELECT ${columns} FROM ${name}`)
      await client.query(`INSERT INTO snapshot.tables SELECT $1, $2, ${FINGERPRINT_SQL} FROM ${name}`, [name, columns])
    }
    await client.query('COMMIT')
  })
}

/** Leaves the demo lakes and, if `hasDemoHazards` is true, the demo hazards with their authors and votes. */
export function resetDatabase(databaseName: string, { hasDemoHazards }: { hasDemoHazards: boolean }): Promise<void> {
  const needsDemoRows = (name: string): boolean => hasDemoHazards || LAKE_CONTENT_TABLES.includes(name)

  return runWithClient(databaseName, async client => {
    const { rows: tables } = await client.query<SnapshotTable>('SELECT * FROM snapshot.tables')
    await beginExclusiveTransaction(client, tables)
    // The replica role turns foreign key checks off, so the order of the tables does not matter.
    await client.query('SET LOCAL session_replication_role = replica')
    const fingerprintsByName = await getFingerprints(client, tables)
    const changedTables = tables.filter(
      ({ fingerprint, name }) => fingerprintsByName.get(name) !== (needsDemoRows(name) ? fingerprint : null)
    )
    for (const table of changedTables) {
      await client.query(`DELETE FROM ${table.name}`)
      if (needsDemoRows(table.name)) {
        await insertDemoRows(client, table)
      }
    }
    await client.query('COMMIT')
  })
}

/** Takes all the locks or none, because waiting for one while holding another can deadlock with a server job. */
async function beginExclusiveTransaction(client: Client, tables: Table[]): Promise<void> {
  try {
    await client.query(`BEGIN; LOCK TABLE ${tables.map(({ name }) => name).join()} IN EXCLUSIVE MODE NOWAIT`)
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE_CODE)) {
      throw error
    }
    await client.query('ROLLBACK')
    await setTimeout(LOCK_RETRY_DELAY_MS)
    await beginExclusiveTransaction(client, tables)
  }
}

async function getFingerprints(client: Client, tables: Table[]): Promise<Map<string, string | null>> {
  const { rows } = await client.query<Omit<SnapshotTable, 'columns'>>(
    tables
      .map(({ name }) => `SELECT '${name}' AS name, ${FINGERPRINT_SQL} AS fingerprint FROM ${name}`)
      .join(' UNION ALL ')
  )

  return new Map(rows.map(({ fingerprint, name }) => [name, fingerprint]))
}

async function insertDemoRows(client: Client, { columns, name }: Table): Promise<void> {
  await client.query(`INSERT INTO ${name} (${columns}) SELECT ${columns} FROM snapshot.${name}`)
  await client.query(
    `UPDATE snapshot.tables SET fingerprint = (SELECT ${FINGERPRINT_SQL} FROM ${name}) WHERE name = $1`,
    [name]
  )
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
