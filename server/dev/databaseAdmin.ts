import pg from 'pg';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runAdminQuery(databaseUrl: string, text: string, values?: string[]) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const {rowCount} = await runAdminQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    const templateClause = templateUrl
      ? `TEMPLATE ${pg.escapeIdentifier(getDatabaseName(templateUrl))}`
      : '';
    await runAdminQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ${templateClause}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
