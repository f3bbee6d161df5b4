import type { SchemaChange } from '../schema';

export const createPayments: SchemaChange = async table => {
  await table(
    'payments',
    {
      id: 'id',
      storeId: 'ref:stores',
      gateway: 'text',
      tender: 'text',
      amount: 'int',
      status: 'text',
      chargeId: 'text?',
      orderId: 'ref:orders?',
      sale: 'text?',
      unmatchedKey: 'text?',
      refundStatus: 'text?',
      refundAttempt: 'int',
      createdAt: 'text',
      paidAt: 'text?',
    },
    { indexes: [['storeId', 'unmatchedKey']] }
  );
  await table('payoutAccounts', { storeId: 'ref:stores', gateway: 'text', holder: 'text', masked: 'text' }, { primaryKey: ['storeId'] });
  await table(
    'orderMails',
    { storeId: 'ref:stores', orderId: 'text', version: 'int', mail: 'text' },
    { primaryKey: ['orderId', 'version'] }
  );
};
