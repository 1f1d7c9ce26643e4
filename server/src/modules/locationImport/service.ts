import {setImmediate} from 'node:timers/promises';
import {z} from 'zod';
import type {Executor, Transaction} from '../../db/database.ts';
import {parseInput, ProblemError} from '../../http/problem.ts';
import {createTextSchema} from '../../http/schemas.ts';
import {PositionIndex} from '../geocoding/positionIndex.ts';
import type {Position} from '../locations/distance.ts';
import type {LocationInput} from '../locations/schemas.ts';
import {
  calculateCentroid,
  groupPitches,
  MERGE_DISTANCE_METERS,
  mergePitches,
} from './mergePitches.ts';
import {parsePitch, type Pitch} from './pitch.ts';
import {insertLocationsWithCourts, listLocationPositions, lockImports} from './queries.ts';
import {readCsv} from './readCsv.ts';
import {readGeoJson} from './readGeoJson.ts';
import {createFileError, MAX_IMPORT_BYTES, type SourceRecord} from './sourceRecord.ts';

export {MAX_IMPORT_BYTES};

const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors';
const OPENSTREETMAP_ID_PATTERN = /^(node|way|relation)\/\d+$/;
const GROUPS_PER_EVENT_LOOP_TURN = 500;

const creditSchema = z.object({sourceCredit: createTextSchema(0, 200).optional()});

export interface ImportSource {
  /** The content of a CSV or GeoJSON file, in UTF-8. */
  bytes: Uint8Array;
  /** When empty, a file with OpenStreetMap ids gets OpenStreetMap's credit. */
  sourceCredit?: string;
}

export type RowOutcome = 'created' | 'merged' | 'duplicate' | 'skipped' | 'invalid';

export interface ImportRow {
  /** The row as a spreadsheet numbers it, or the GeoJSON feature's position, from 1. */
  rowNumber: number;
  outcome: RowOutcome;
  /** An English sentence for the operator; empty for `created`. */
  reason: string;
  /** The new location, for `created` and `merged`. */
  location?: LocationInput;
}

export interface ImportResult {
  /** In the file's order. */
  rows: ImportRow[];
  counts: Record<RowOutcome, number>;
  sourceCredit: string | null;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw createFileError('The file is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".');
  }
}

function readRecords(bytes: Uint8Array): SourceRecord[] {
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new ProblemError(
      413,
      'import_too_large',
      'The file is larger than 10 MiB. Split it into smaller files.',
    );
  }
  const text = decodeText(bytes);
  const records = text.trimStart().startsWith('{') ? readGeoJson(text) : readCsv(text);
  if (records.length === 0) {
    throw createFileError('The file has no rows to import.');
  }
  return records;
}

function planGroup(
  pitches: Pitch[],
  existingLocations: PositionIndex<Position & {name: string}>,
): ImportRow[] {
  const createRows = (outcome: RowOutcome, reason: string) =>
    pitches.map(({rowNumber}) => ({rowNumber, outcome, reason}));
  // An earlier import put the location at the centroid, which can be more than 50 m from every pitch.
  const existingLocation = [calculateCentroid(pitches), ...pitches]
    .map(position => existingLocations.findNearest(position))
    .find(Boolean);
  if (existingLocation) {
    return createRows(
      'duplicate',
      `"${existingLocation.name}" already exists within ${MERGE_DISTANCE_METERS} m.`,
    );
  }
  const location = mergePitches(pitches);
  if (!location) {
    return createRows(
      'invalid',
      'lat and lon are not in the country that the row or its postcode gives.',
    );
  }
  const reason = `Part of the location of row ${pitches[0]?.rowNumber}.`;
  return pitches.map(({rowNumber}, index) =>
    index === 0
      ? {rowNumber, outcome: 'created', reason: '', location}
      : {rowNumber, outcome: 'merged', reason, location},
  );
}

function countOutcomes(rows: ImportRow[]): ImportResult['counts'] {
  const counts = {created: 0, merged: 0, duplicate: 0, skipped: 0, invalid: 0};
  for (const row of rows) {
    counts[row.outcome]++;
  }
  return counts;
}

function findDefaultCredit(records: SourceRecord[]): string | null {
  return records.some(({values}) => OPENSTREETMAP_ID_PATTERN.test(values.sourceId ?? ''))
    ? OPENSTREETMAP_CREDIT
    : null;
}

/** Returns what `importLocations` would do. Throws a `ProblemError` whose message names the cause when the file as a whole is unusable. */
export async function previewImport(
  executor: Executor,
  source: ImportSource,
): Promise<ImportResult> {
  const {sourceCredit} = parseInput(creditSchema, source);
  const records = readRecords(source.bytes);
  const rejectedRows: ImportRow[] = [];
  const pitches: Pitch[] = [];
  for (const record of records) {
    const result = parsePitch(record);
    if ('outcome' in result) {
      rejectedRows.push({rowNumber: record.rowNumber, ...result});
    } else {
      pitches.push(result);
    }
  }

  const existingLocations = new PositionIndex(
    MERGE_DISTANCE_METERS,
    await listLocationPositions(executor),
  );
  const rowsByGroup: ImportRow[][] = [];
  for (const group of groupPitches(pitches)) {
    rowsByGroup.push(planGroup(group, existingLocations));
    // A large file takes seconds, in which the instance must keep serving players.
    if (rowsByGroup.length % GROUPS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }
  const rows = [...rejectedRows, ...rowsByGroup.flat()].sort(
    (left, right) => left.rowNumber - right.rowNumber,
  );
  return {
    rows,
    counts: countOutcomes(rows),
    sourceCredit: sourceCredit || findDefaultCredit(records),
  };
}

/** Inserts the location of every `created` row. The other rows do not stop the import. */
export async function importLocations(
  transaction: Transaction,
  source: ImportSource,
  now: Date,
): Promise<ImportResult> {
  await lockImports(transaction);
  const result = await previewImport(transaction, source);
  const newLocations = result.rows.flatMap(({outcome, location}) =>
    outcome === 'created' && location ? [location] : [],
  );
  await insertLocationsWithCourts(transaction, newLocations, result.sourceCredit, now);
  return result;
}

/** One line for the terminal and the audit log, such as "3 created, 2 merged, 0 duplicate, 0 skipped, 1 invalid". */
export function formatImportCounts({counts}: ImportResult): string {
  return Object.entries(counts)
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(', ');
}
