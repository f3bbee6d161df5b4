import type { Backend } from '../../backend';

const EXPIRING_TABLES = ['signInCodes', 'tokens', 'idempotencyKeys', 'rateCounts'] as const;

export async function sweepExpired({ database, now }: Backend): Promise<void> {
  for (const table of EXPIRING_TABLES) await database.write(db => db.deleteFrom(table).where('expiresAt', '<', now()).execute());
}
