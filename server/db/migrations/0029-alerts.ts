import type { SchemaChange } from '../schema';

export const keepBuyerCancels: SchemaChange = table =>
  table('buyerCancels', { storeId: 'ref:stores', at: 'text', alert: 'text' }, { indexes: [['storeId', 'at']] });
