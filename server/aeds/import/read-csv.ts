import { CsvError, type Options, parse } from 'csv-parse/sync';

import { UsageError } from '../../usage-error';
import {
  createColumnError,
  createOptionReader,
  detectPositionReader,
  findUnmatchedOption,
  type PositionReader,
} from './position-columns';
import { type ColumnOptions, type SourceRow, toColumnKey } from './source-row';

const DELIMITERS = [',', ';', '\t', '|'];
/** Titles and notes may stand above the header, within these bounds. */
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
  trim: true,
} satisfies Options;

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  columnNames: string[];
}

interface Header extends HeaderCandidate {
  readPosition: PositionReader;
}

/** The first rows under every delimiter. The widest come first, as the likeliest headers. */
function listHeaderCandidates(text: string): HeaderCandidate[] {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rows = parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      ...PARSER_OPTIONS,
      delimiter,
      skip_records_with_error: true,
      to: HEADER_SEARCH_ROW_COUNT,
    });
    return rows.map((columnNames, rowIndex) => ({ delimiter, rowIndex, columnNames }));
  });
  return candidates.sort((first, second) => second.columnNames.length - first.columnNames.length);
}

function findHeader(text: string, options: ColumnOptions): Header {
  const candidates = listHeaderCandidates(text);
  for (const candidate of candidates) {
    if (findUnmatchedOption(candidate.columnNames, options) !== undefined) continue;
    const readPosition = createOptionReader(options) ?? detectPositionReader(candidate.columnNames);
    if (readPosition) return { ...candidate, readPosition };
  }
  // A data row holds decimal numbers, and a header does not.
  const likeliestHeader =
    candidates.find(({ columnNames }) => !/\d[.,]\d/.test(columnNames.join(','))) ?? candidates[0];
  throw createColumnError(likeliestHeader?.columnNames ?? [], options);
}

/** Calls `onRow` for every row below the header, so that no list of all cells is kept. */
export function readCsv(
  text: string,
  options: ColumnOptions,
  onRow: (row: SourceRow) => void,
): void {
  const { delimiter, rowIndex, columnNames, readPosition } = findHeader(text, options);
  const keys = columnNames.map(toColumnKey);

  function readRow(cells: string[], label: string): SourceRow {
    if (cells.slice(keys.length).some((cell) => cell !== '')) {
      throw new UsageError(
        `There are ${cells.length} values in ${label}, but ${keys.length} columns in the header. ` +
          `Put double quotes around a value that contains ${JSON.stringify(delimiter)}.`,
      );
    }
    const fields = new Map<string, string>();
    // Of several columns with one name, the first that has a value counts.
    keys.forEach((key, index) => fields.set(key, fields.get(key) || (cells[index] ?? '')));
    return { label, fields, ...readPosition(fields) };
  }

  try {
    parse(text, {
      ...PARSER_OPTIONS,
      delimiter,
      // `from` counts from 1, and the data start one row below the header.
      from: rowIndex + 2,
      on_record: (cells, { lines }) => {
        onRow(readRow(cells, `line ${lines}`));
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UsageError(`The file is not valid CSV. ${error.message}`);
  }
}
