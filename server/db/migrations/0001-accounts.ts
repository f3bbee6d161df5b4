import type { SchemaChange } from '../schema';

export const createAccounts: SchemaChange = async table => {
  await table('accounts', { id: 'id', email: 'text', createdAt: 'text' }, { unique: [['email']] });
  await table('signInCodes', { email: 'text', codeHash: 'text', tries: 'int', expiresAt: 'text' }, { primaryKey: ['email'] });
  await table(
    'tokens',
    {
      id: 'id',
      accountId: 'ref:accounts',
      signInId: 'text',
      replacesId: 'text?',
      accessHash: 'text',
      accessExpiresAt: 'text',
      refreshHash: 'text?',
      expiresAt: 'text',
    },
    { unique: [['accessHash'], ['refreshHash']], indexes: [['accountId']] }
  );
  await table(
    'idempotencyKeys',
    { accountId: 'ref:accounts', key: 'text', fingerprint: 'text', status: 'int', body: 'text', expiresAt: 'text' },
    { primaryKey: ['accountId', 'key'], indexes: [['expiresAt']] }
  );
  await table('rateCounts', { id: 'id', count: 'int', expiresAt: 'text' });
  await table(
    'stores',
    {
      id: 'id',
      ownerId: 'ref:accounts',
      name: 'text',
      category: 'text',
      currency: 'text',
      audience: 'text',
      pickupAddress: 'text',
      timeZone: 'text',
      lat: 'real?',
      lng: 'real?',
      published: 'int',
      deliveryRates: 'text',
      notifications: 'text',
      createdAt: 'text',
    },
    { unique: [['ownerId']] }
  );
  await table('storeCounters', { storeId: 'ref:stores', writes: 'int', counters: 'text' }, { primaryKey: ['storeId'] });
  await table('storeEvents', { storeId: 'ref:stores', seq: 'int', events: 'text' }, { primaryKey: ['storeId', 'seq'] });
  await table(
    'outbox',
    { id: 'id', storeId: 'ref:stores', kind: 'text', payload: 'text', attempts: 'int', dueAt: 'text' },
    { indexes: [['kind', 'dueAt']] }
  );
};
