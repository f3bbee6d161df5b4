import { sql, type RawBuilder } from 'kysely';

/** The number that stands for a store in `orderWords` and `storeEvents`. */
export const numberOfStore = (storeId: string): RawBuilder<number> => sql`(select id from "storeNumbers" where "storeId" = ${storeId})`;

export const isOfStore = (storeId: string): RawBuilder<boolean> => sql`"storeNumber" = ${numberOfStore(storeId)}`;
