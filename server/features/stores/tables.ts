import type { ShopStore } from '@storefront/core/contract/stores';

export interface StoreTables {
  stores: Omit<ShopStore, 'published' | 'deliveryRates' | 'notifications'> & {
    published: number;
    deliveryRates: string;
    notifications: string;
  };
  /** `writes` is bumped first in each transaction, which makes it the store's only writer. `counters` is JSON. */
  storeCounters: { storeId: string; writes: number; counters: string };
  /** The events of one transaction, as JSON, under its `writes` number. */
  storeEvents: { storeId: string; seq: number; events: string };
  outbox: { id: string; storeId: string; kind: string; payload: string; attempts: number; dueAt: string };
}
