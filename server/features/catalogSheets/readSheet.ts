import { Readable } from 'node:stream';
import { setImmediate as giveWay } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { LIMITS } from '@storefront/core/rules/limits';
import { invalid, Refusal } from '@storefront/core/rules/refusal';
import { plainText } from '@storefront/core/rules/text/codes';
import { columnsOf, type Columns } from './columns';

export interface SheetRow {
  /** As a spreadsheet counts. */
  row: number;
  cells: string[];
  /** It has more cells than there are headers, so its cells may be under the wrong ones. */
  overflows: boolean;
}

export interface Sheet {
  headers: string[];
  columns: Columns;
  rows: SheetRow[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN = { rows: 20, bytes: 2 ** 15 };
const BYTES_PER_TURN = 2 ** 14;
const MOST_COLUMNS = 1000;
const LONGEST_HEADER = 200;
/** Room for the HTML of the longest description. */
const LONGEST_CELL = 10 * LIMITS.note;
/** Spreadsheets also save rows that were once formatted and are empty. */
const MOST_WITH_EMPTY_ROWS = 2 * LIMITS.importRows;
/** The first bytes of .xlsx, .numbers and .ods files, and of .xls files. */
const WORKBOOKS = ['504b0304', 'd0cf11e0'];

export const SAVE_AS_UTF8 = 'Save the sheet as "CSV UTF-8" and import it again.';
/** What bytes in another encoding become. */
export const UNDECODED = /[\ufffd\0]/;

async function* inSlices(text: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < text.length; at += BYTES_PER_TURN) yield await giveWay(text.subarray(at, at + BYTES_PER_TURN));
}

const recordsOf = (text: Buffer, options: Options): AsyncIterable<{ record: string[]; info: Info }> =>
  Readable.from(inSlices(text)).pipe(
    parse({
      info: true,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      ignore_last_delimiters: MOST_COLUMNS,
      max_record_size: LIMITS.jsonBytes,
      ...options,
    })
  );

const rowOf = (info: Pick<Info, 'records' | 'empty_lines'>): number => info.records + info.empty_lines;

interface Header extends Omit<Sheet, 'rows'> {
  delimiter: string;
  info: Info;
}

/** The row and the separator that give the most known columns. */
async function findHeader(text: Buffer): Promise<Header> {
  const start = text.subarray(0, HEADER_WITHIN.bytes);
  let best: Header | undefined;
  for (const delimiter of SEPARATORS) {
    for await (const { record, info } of recordsOf(start, { delimiter, to: HEADER_WITHIN.rows, skip_records_with_error: true })) {
      const headers = record.map(header => plainText(header.slice(0, LONGEST_HEADER)));
      const columns = columnsOf(headers);
      const namesProducts = columns.name ?? columns.sku ?? columns.barcode ?? columns.id ?? columns.family;
      const toBeat = best ? Object.keys(best.columns).length : 1;
      if (namesProducts && Object.keys(columns).length > toBeat) best = { headers, columns, delimiter, info };
    }
  }
  if (best) return best;
  const garbled = start
    .toString()
    .split(/\r\n?|\n/, HEADER_WITHIN.rows)
    .findIndex(line => UNDECODED.test(line));
  const cause = garbled < 0 ? '' : ` Row ${garbled + 1} has characters that cannot be read. ${SAVE_AS_UTF8}`;
  throw invalid('unreadable_sheet', `No row names the columns. Put headers such as Name and Price above the products.${cause}`);
}

/** Turns a CSV file into rows, or refuses it with the cause. */
export async function readSheet(bytes: Buffer): Promise<Sheet> {
  if (bytes.length === 0) throw invalid('unreadable_sheet', 'That file is empty.');
  if (WORKBOOKS.includes(bytes.toString('hex', 0, 4))) throw invalid('unreadable_sheet', `That is not a CSV file. ${SAVE_AS_UTF8}`);
  const text = Buffer.from(await giveWay(legacyHookDecode(bytes)));
  const { headers, columns, delimiter, info: header } = await findHeader(text);
  // Only the known columns are kept.
  const kept = Object.values(columns).flat();
  const pick = (record: string[]): string[] => kept.map(place => record[place]?.slice(0, LONGEST_CELL).trim() ?? '');
  const rows: SheetRow[] = [];
  try {
    for await (const { record, info } of recordsOf(text.subarray(header.bytes), { delimiter })) {
      const [row, cells] = [rowOf(header) + rowOf(info), pick(record)];
      if (cells.some(Boolean)) rows.push({ row, cells, overflows: record.slice(headers.length).some(cell => cell.trim()) });
      if (rows.length > LIMITS.importRows || info.records > MOST_WITH_EMPTY_ROWS) {
        throw new Refusal(413, 'too_large', `A file has ${LIMITS.importRows.toLocaleString('en')} rows at most. Split it in two.`);
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = rowOf(header) + rowOf(error as CsvError & Info) + 1;
    throw invalid('unreadable_sheet', `Row ${row} is too long, or has a quotation mark (") that is never closed.`);
  }
  return { headers: pick(headers), columns: columnsOf(pick(headers)), rows };
}
