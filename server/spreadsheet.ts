import { Readable } from 'node:stream';
import { stringify, type Options } from 'csv-stringify/sync';

/** A network write for each row would cost both ends more than making it. */
const ROWS_PER_CHUNK = 200;
/** Excel in much of Europe starts a new cell at a semicolon or a line break, even inside the quotes of a file with commas. */
const FORMULA_INSIDE = /(?<=[;\t\r\n])(?=['" ]*[=+@-])/g;
const GUARD_INSIDE = /(?<=[;\t\r\n])'(?=['" ]*[=+@-])/g;

/** Takes out the `'` that `spreadsheetOf` put inside a text. */
export const withoutInnerGuards = (cell: string): string => cell.replace(GUARD_INSIDE, '');

/**
 * Rows as CSV, made no faster than the client reads them. Whatever could start a formula gets a `'` before it.
 * A number is an amount in minor units, and is written with `digits` decimals. Pass a count as text.
 */
export function spreadsheetOf(rows: AsyncIterable<(string | number | null)[]>, digits: number): Readable {
  const options: Options = {
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
    cast: { number: amount => (amount / 10 ** digits).toFixed(digits), string: text => text.replace(FORMULA_INSIDE, "'") },
  };
  async function* chunks(): AsyncGenerator<string> {
    // Without this mark, Excel garbles accents.
    yield '\uFEFF';
    const waiting = [];
    for await (const row of rows) if (waiting.push(row) === ROWS_PER_CHUNK) yield stringify(waiting.splice(0), options);
    yield stringify(waiting, options);
  }
  // A failure destroys the stream, which cuts off the reply.
  return Readable.from(chunks(), { objectMode: false });
}
