import {CsvError, type Options, parse} from 'csv-parse/sync';
import {
  assertRowCount,
  createFileError,
  findFieldIndexes,
  readFieldValues,
  type SourceRecord,
} from './sourceRecord.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 20;

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
};

function isHeader(cells: string[]): boolean {
  const indexesByField = findFieldIndexes(cells);
  return indexesByField.has('lat') && indexesByField.has('lon');
}

/** The header is the first line that names both coordinates. The delimiter is the one that makes it do so. */
function findHeader(text: string) {
  for (const [index, line] of text.split(/\r\n|\n|\r/, MAX_HEADER_LINE).entries()) {
    for (const delimiter of DELIMITERS) {
      const [names] = parse(line, {...PARSER_OPTIONS, delimiter, skip_records_with_error: true});
      if (names && isHeader(names)) {
        return {names, delimiter, lineNumber: index + 1};
      }
    }
  }
  throw createFileError(
    `None of the first ${MAX_HEADER_LINE} rows is a header with the columns "lat" and "lon".`,
  );
}

export function readCsv(text: string): SourceRecord[] {
  const {names, delimiter, lineNumber} = findHeader(text);
  const indexesByField = findFieldIndexes(names);
  const records: SourceRecord[] = [];
  let parsedRowCount = 0;
  let rowNumber = 0;

  function addRow(cells: string[]) {
    const cellCount = cells.findLastIndex(cell => cell.trim() !== '') + 1;
    if (rowNumber <= lineNumber || cellCount === 0) {
      return;
    }
    // Surplus cells mean that a delimiter inside a value has shifted the later columns.
    const error =
      cellCount > names.length
        ? `It has ${cellCount} values, but the header has ${names.length}. Put quotes around values that contain "${delimiter}".`
        : undefined;
    records.push({rowNumber, values: readFieldValues(cells, indexesByField), error});
    assertRowCount(records.length);
  }

  try {
    parse(text, {
      ...PARSER_OPTIONS,
      delimiter,
      on_record(cells, {empty_lines: emptyLineCount}) {
        parsedRowCount++;
        rowNumber = parsedRowCount + emptyLineCount;
        addRow(cells);
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? createFileError(`Row ${rowNumber + 1} is not valid CSV: ${error.message}.`)
      : error;
  }
  return records;
}
