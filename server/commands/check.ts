import { openExistingDatabase } from '../db/open';
import { checkData } from './check/checkData';
import { OperatorError } from '../operatorError';
import { readDatabaseUrl } from './environment';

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
