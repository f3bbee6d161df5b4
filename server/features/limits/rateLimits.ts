import { sql } from 'kysely';
import { Refusal } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';
import { hashOf } from '../../secrets';
import { HOUR, later, MINUTE } from '../../time';

const RATES = {
  signInMailToAddress: { most: 5, per: 15 * MINUTE },
  signInMailFromClient: { most: 60, per: HOUR },
};

/** Counts one use, and refuses it if there were too many. The counts are in the database, so they hold across processes. */
export async function spend({ database, settings, now }: Backend, rate: keyof typeof RATES, who: string): Promise<void> {
  if (!settings.rateLimit) return;
  const { most, per } = RATES[rate];
  const expiresAt = later(now(), per);
  const isOver = sql`"rateCounts"."expiresAt" <= ${now()}`;
  const { count } = await database.write(db =>
    db
      .insertInto('rateCounts')
      .values({ id: hashOf(`${rate} ${who}`), count: 1, expiresAt })
      .onConflict(clash =>
        clash.column('id').doUpdateSet({
          count: sql`case when ${isOver} then 1 else "rateCounts"."count" + 1 end`,
          expiresAt: sql`case when ${isOver} then ${expiresAt} else "rateCounts"."expiresAt" end`,
        })
      )
      .returning('count')
      .executeTakeFirstOrThrow()
  );
  if (count > most) throw new Refusal(429, 'too_often', 'Too many tries. Wait a few minutes and try again.');
}
