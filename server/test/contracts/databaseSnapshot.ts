import type pg from 'pg';

/** Triggers on `locations` write these. */
export const DERIVED_TABLE_NAMES = ['location_cells', 'location_search_terms'];

export async function listTables(pool: pg.Pool): Promise<{name: string; columns: string}[]> {
  const {rows} = await pool.query(`
    SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
    FROM information_schema.columns
    WHERE table_schema = 'public' AND is_generated = 'NEVER'
    GROUP BY table_name`);
  return rows;
}

/** Within one statement, foreign keys are checked at its end, so the order of `statements` does not matter. */
function combineStatements(statements: string[]): string {
  return `WITH ${statements.map((text, index) => `step${index} AS (${text})`).join(', ')} SELECT`;
}

/** Copies the current rows to the schema `snapshot`. Restoring them is much faster than creating them again. */
export async function createDatabaseSnapshot(pool: pg.Pool) {
  const tables = (await listTables(pool)).filter(({name}) => !DERIVED_TABLE_NAMES.includes(name));
  await pool.query('CREATE SCHEMA snapshot');
  for (const {name} of tables) {
    await pool.query(`CREATE TABLE snapshot.${name} AS TABLE ${name}`);
  }

  const deletions = tables.map(({name}) => `DELETE FROM ${name}`);
  const insertions = tables.map(
    ({name, columns}) =>
      `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM snapshot.${name}`,
  );
  const comparisons = tables.map(({name}) => {
    const selectRows = (schema: string) =>
      `ARRAY(SELECT item::text FROM ${schema}.${name} item ORDER BY 1)`;
    return `SELECT '${name}' AS name WHERE ${selectRows('public')} <> ${selectRows('snapshot')}`;
  });

  return {
    async restore(): Promise<void> {
      await pool.query(
        `DELETE FROM pgboss.job; ${combineStatements(deletions)}; ${combineStatements(insertions)}`,
      );
    },
    async listChangedTables(): Promise<string[]> {
      return (await pool.query(comparisons.join(' UNION ALL '))).rows.map(row => row.name);
    },
  };
}
