import {readFile} from 'node:fs/promises';
import {basename, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {systemClock} from './clock.ts';
import {parseDatabaseUrl} from './config.ts';
import {createDatabase, type Database} from './db/database.ts';
import {assertMigrated} from './db/migrateDatabase.ts';
import {ProblemError} from './http/problem.ts';
import {createLogger} from './logger.ts';
import {
  formatImportCounts,
  importLocations,
  type ImportResult,
  type ImportRow,
  type ImportSource,
  previewImport,
} from './modules/locationImport/service.ts';
import type {AuditAction} from './modules/operators/auditService.ts';
import {auditEntries} from './modules/operators/tables.ts';
import {runCommand} from './runCommand.ts';

const USAGE = 'Usage: npm run import:locations --prefix server -- FILE [--credit TEXT] [--preview]';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function parseArguments() {
  try {
    const {values, positionals} = parseArgs({
      allowPositionals: true,
      options: {credit: {type: 'string'}, preview: {type: 'boolean', default: false}},
    });
    const [file] = positionals;
    if (!file || positionals.length > 1) {
      exitWithMessage(USAGE);
    }
    // npm runs a script in the package's directory, and passes the caller's as INIT_CWD.
    return {
      path: resolve(process.env.INIT_CWD ?? '', file),
      sourceCredit: values.credit,
      isPreview: values.preview,
    };
  } catch (error) {
    exitWithMessage(`${(error as Error).message}\n${USAGE}`);
  }
}

function formatRow({rowNumber, outcome, reason, location}: ImportRow): string {
  const description =
    outcome === 'created' && location
      ? `${location.name} | ${location.address}, ${location.postcode} ${location.city}, ${location.countryCode} | ${location.lat}, ${location.lon} | ${location.courtCount} × ${location.surface}`
      : reason;
  return `Row ${rowNumber}, ${outcome}: ${description}`;
}

function printResult(result: ImportResult, isPreview: boolean): void {
  for (const row of result.rows) {
    if (isPreview || row.outcome === 'invalid' || row.outcome === 'skipped') {
      console.log(formatRow(row));
    }
  }
  console.log(`Credit: ${result.sourceCredit ?? 'none; give one with --credit'}`);
  console.log(
    `${isPreview ? 'Preview, nothing saved' : 'Imported'}: ${formatImportCounts(result)}.`,
  );
}

function importWithAuditEntry(
  database: Database,
  source: ImportSource,
  fileName: string,
): Promise<ImportResult> {
  return database.transaction(async transaction => {
    const now = systemClock.now();
    const result = await importLocations(transaction, source, now);
    await transaction.insert(auditEntries).values({
      operatorEmail: 'command line',
      action: 'locations_imported' satisfies AuditAction,
      subjectId: fileName,
      detail: formatImportCounts(result),
      createdAt: now,
    });
    return result;
  });
}

await runCommand(async () => {
  const {path, sourceCredit, isPreview} = parseArguments();
  const bytes = await readFile(path).catch((error: Error) =>
    exitWithMessage(`Cannot read the file: ${error.message}`),
  );
  const source = {bytes, sourceCredit};
  const database = createDatabase(parseDatabaseUrl(process.env), createLogger());
  try {
    await assertMigrated(database);
    const result = isPreview
      ? await previewImport(database, source)
      : await importWithAuditEntry(database, source, basename(path));
    printResult(result, isPreview);
    process.exitCode = result.counts.invalid > 0 ? 1 : 0;
  } catch (error) {
    if (error instanceof ProblemError) {
      exitWithMessage(error.message);
    }
    throw error;
  } finally {
    await database.$client.end();
  }
});
