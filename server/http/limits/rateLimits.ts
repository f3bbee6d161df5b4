import { sql } from 'kysely';
import { Refusal } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';
import { hashOf } from '../../secrets';
import { later } from '../../time';

/** One counter: at most `most` uses by `who` in `per` milliseconds. */
export interface Allowance {
  who: string;
  most: number;
  per: number;
}

/** Counts one use, or refuses it. The counts are in the database, so they hold across processes. */
export async function spend({ database, now }: Backend, { who, most, per }: Allowance): Promise<void> {
  const expiresAt = later(now(), per);
  const isOver = sql<boolean>`"rateCounts"."expiresAt" <= ${now()}`;
  const counted = await database.write(db =>
    db
      .insertInto('rateCounts')
      .values({ id: hashOf(who), count: 1, expiresAt })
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
      .executeTakeFirst()
  );
  if (!counted) throw new Refusal(429, 'too_often', 'Too many tries. Wait a while and try again.');
}

export async function giveBack({ database }: Backend, { who }: Allowance): Promise<void> {
  await database.write(db =>
    db
      .updateTable('rateCounts')
      .set(eb => ({ count: eb('count', '-', 1) }))
      .where('id', '=', hashOf(who))
      .execute()
  );
}
