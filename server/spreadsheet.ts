import { pipeline, type Readable } from 'node:stream';
import { stringify } from 'csv-stringify';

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
  const csv = stringify({
    // Without it, Excel garbles accents.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
    cast: { number: amount => (amount / 10 ** digits).toFixed(digits), string: text => text.replace(FORMULA_INSIDE, "'") },
  });
  // A failure destroys `csv`, which cuts off the reply.
  return pipeline(rows, csv, () => undefined);
}
