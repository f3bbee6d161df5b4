import { sql, type Expression, type SqlBool } from 'kysely';
import { startSlice } from '../timeSlices';
import type { Database } from './database';

/** A row may be tiny or hold a photo, so each slice first deletes a few, and doubles the number while it has time. */
const FIRST_ROWS = 8;

/** Overwriting the freed pages at the commit takes several times as long as deleting their rows. */
const DELETING_MS = 4;

/** Deletes any number of rows without holding up other stores. A failure keeps what was deleted until then. */
export function deleteInParts({ dialect, writeInParts }: Database, table: string, which: Expression<SqlBool>): Promise<void> {
  const statement = sql`delete from ${sql.table(table)} where ${which}`;
  return writeInParts(async db => {
    if (dialect === 'postgres') return statement.execute(db).then(() => true);
    const isSliceOver = startSlice(DELETING_MS);
    for (let rows = FIRST_ROWS; ; rows *= 2) {
      const { numAffectedRows = 0n } = await sql`${statement} limit ${rows}`.execute(db);
      if (numAffectedRows < rows) return true;
      if (isSliceOver()) return false;
    }
  }, `delete from ${table}`);
}
