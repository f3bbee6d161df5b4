import type { SchemaChange } from '../schema';

export const createOrders: SchemaChange = async table => {
  await table(
    'orders',
    {
      id: 'id',
      storeId: 'ref:stores',
      number: 'int',
      position: 'int?',
      tab: 'text?',
      status: 'text',
      flagged: 'int',
      unpaid: 'int',
      customerId: 'ref:customers?',
      buyerId: 'text?',
      offlineId: 'text?',
      searchText: 'text',
      record: 'text',
    },
    {
      unique: [
        ['storeId', 'number'],
        ['storeId', 'position'],
        ['storeId', 'offlineId'],
      ],
      indexes: [
        ['storeId', 'tab', 'position'],
        ['storeId', 'flagged', 'position'],
        ['storeId', 'unpaid', 'position'],
        ['storeId', 'customerId', 'position'],
      ],
    }
  );
  const move = { storeId: 'ref:stores', seq: 'int', at: 'text', change: 'int', orderId: 'ref:orders?' } as const;
  await table(
    'stockMoves',
    { ...move, productId: 'ref:products', cause: 'text', writtenOff: 'int', stockAfter: 'int' },
    { primaryKey: ['productId', 'seq'] }
  );
  await table('giftCardMoves', { ...move, giftCardId: 'ref:giftCards' }, { primaryKey: ['giftCardId', 'seq'] });
  await table('salesByQuarterHour', { storeId: 'ref:stores', startMs: 'int', amount: 'int' }, { primaryKey: ['storeId', 'startMs'] });
};
