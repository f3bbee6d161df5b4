import { openExistingDatabase } from '../../db/open';
import { OperatorError } from '../../operatorError';
import { readDatabaseUrl } from '../environment';
import type { Database } from '../../db/database';
import { checkBooks } from './checkBooks';
import { checkOrders } from './checkOrders';
import { LEDGER_CHECKS, type Audit } from './ledgerChecks';
import { STORE_CHECKS } from './storeChecks';
import { OrderTotals } from './tally';

/** Holds the data to its invariants, as it stood at one instant. Returns the number of orders. */
export function checkData(database: Database, onProblem: (problem: string) => void): Promise<number> {
  return database.snapshot(async db => {
    const audit: Audit = { db, totals: new OrderTotals(), report: (subject, problem) => onProblem(`${subject}: ${problem}.`) };
    const orders = await checkOrders(audit);
    for (const check of [...LEDGER_CHECKS, checkBooks, ...STORE_CHECKS]) await check(audit);
    return orders;
  });
}

export async function check(dataDir: string): Promise<void> {
  const database = await openExistingDatabase({ dataDir, databaseUrl: readDatabaseUrl(process.env) });
  let problems = 0;
  const orders = await checkData(database, problem => {
    problems++;
    process.stdout.write(`${problem}\n`);
  }).finally(() => database.close());
  if (problems > 0) throw new OperatorError(`Problems found: ${problems}.`);
  process.stdout.write(`All invariants hold. Orders checked: ${orders}.\n`);
}
