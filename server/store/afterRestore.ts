import { randomInt } from 'node:crypto';
import type { Db } from '../db/database';
import { lockStore, saveTally } from './counters';
import { feedRowOf, RESET, saveFeed } from './feed';

const SKIPPED_NUMBERS = 10_000;

async function leapAhead(db: Db, storeId: string): Promise<void> {
  const locked = await lockStore(db, storeId);
  if (!locked) return;
  const { counters } = locked;
  counters.restoredAt = new Date().toISOString();
  // Nobody knows how many orders were lost. The random part keeps two restores of one backup apart.
  counters.lastNumber += counters.lastPosition + SKIPPED_NUMBERS + randomInt(SKIPPED_NUMBERS);
  const skipped = counters.lastPosition + SKIPPED_NUMBERS + randomInt(SKIPPED_NUMBERS);
  counters.lastInvoice = (counters.lastInvoice ?? 0) + skipped;
  counters.skippedInvoices = (counters.skippedInvoices ?? 0) + skipped;
  // A store writes less than once a millisecond, so the clock is past every cursor that was handed out.
  const seq = Math.max(locked.writes + 1, Date.now());
  await saveTally(db, storeId, { writes: seq, counters });
  await saveFeed(db, storeId, [feedRowOf(seq, [RESET], counters.restoredAt)]);
}

/** Restored data knows nothing of what came after its backup: which sign-ins ended, and which cursors and numbers were given out. */
export async function settleRestoredData(db: Db): Promise<void> {
  await db.deleteFrom('tokens').execute();
  await db.deleteFrom('signInCodes').execute();
  for (const { id } of await db.selectFrom('stores').select('id').orderBy('id').execute()) await leapAhead(db, id);
}

export const RESTORE_NOTICE =
  'This data was restored from a backup. Everyone has to sign in again, and invoice and order numbers skip ahead.';
