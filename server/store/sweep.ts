import { sql } from 'kysely';
import type { Backend } from '../backend';
import { deleteInParts } from '../db/deleteInParts';
import { pruneEvents } from './feed';

const EXPIRING_TABLES = ['signInCodes', 'tokens', 'rateCounts'] as const;

export async function sweepExpired({ database, now }: Backend): Promise<void> {
  for (const table of EXPIRING_TABLES) await deleteInParts(database, table, sql`"expiresAt" < ${now()}`);
  await deleteInParts(database, 'idempotencyKeys', sql`"expiresMs" < ${Date.parse(now())}`);
  await pruneEvents(database, now());
}
