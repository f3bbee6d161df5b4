import type { SchemaChange } from '../schema';

export const rememberMergedCustomers: SchemaChange = table =>
  table('mergedCustomers', { id: 'id', storeId: 'ref:stores', customerId: 'ref:customers' }, { indexes: [['storeId']] });
