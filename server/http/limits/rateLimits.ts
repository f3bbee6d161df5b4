import { sql } from 'kysely';
import { tooOften } from '@storefront/core/rules/refusal';
import { later, MINUTE, SECOND } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import type { Db } from '../../db/database';
import { hashOf } from '../../secrets';

/** One counter: at most `most` uses by `who` in `per` milliseconds. */
export interface Allowance {
  who: string;
  most: number;
  per: number;
  /** The first sentence of the refusal's message. The time to wait follows it. */
  reason?: string;
}

/** Counts one use, or refuses it. The counts are in the database, so they hold across processes. */
export async function spend(db: Db, now: string, { who, most, per, reason = 'Too many tries.' }: Allowance): Promise<void> {
  const [id, expiresAt] = [hashOf(who), later(now, per)];
  // A count that ends too far ahead shows that the clock was set back, so it starts again.
  const isOver = sql<boolean>`("rateCounts"."expiresAt" <= ${now} or "rateCounts"."expiresAt" > ${later(expiresAt, MINUTE)})`;
  const counted = await db
    .insertInto('rateCounts')
    .values({ id, count: 1, expiresAt })
    .onConflict(clash =>
      clash
        .column('id')
        .doUpdateSet({
          count: sql`case when ${isOver} then 1 else "rateCounts"."count" + 1 end`,
          expiresAt: sql`case when ${isOver} then ${expiresAt} else "rateCounts"."expiresAt" end`,
        })
        .where(eb => eb.or([isOver, eb('rateCounts.count', '<', most)]))
    )
    .returning('count')
    .executeTakeFirst();
  if (counted) return;
  const full = await db.selectFrom('rateCounts').select('expiresAt').where('id', '=', id).executeTakeFirstOrThrow();
  const wait = Date.parse(full.expiresAt) - Date.parse(now);
  const minutes = new Intl.RelativeTimeFormat('en').format(Math.ceil(wait / MINUTE), 'minute');
  throw tooOften(`${reason} Try again ${minutes}.`, Math.ceil(wait / SECOND));
}

export async function giveBack(db: Db, { who }: Allowance): Promise<void> {
  await db
    .updateTable('rateCounts')
    .set(eb => ({ count: eb('count', '-', 1) }))
    .where('id', '=', hashOf(who))
    .where('count', '>', 0)
    .execute();
}

/** Counts `work` before it starts, so that a burst cannot outrun the count, and takes that back if it fails. */
export async function spentOn(
  { database, now, settings }: Backend,
  allowance: Allowance | undefined,
  work: () => Promise<void>
): Promise<void> {
  if (!allowance || !settings.rateLimit) return work();
  await database.write(db => spend(db, now(), allowance));
  try {
    await work();
  } catch (error) {
    await database.write(db => giveBack(db, allowance));
    throw error;
  }
}
