import type { SchemaChange } from '../schema';

export const addBookingCapacity: SchemaChange = async (_table, db) => {
  await db.schema.alterTable('stores').addColumn('bookingCapacity', 'integer').execute();
  await db.schema.alterTable('stores').addColumn('bookingCapacitySetAt', 'text').execute();
};
