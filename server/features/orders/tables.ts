import type { OrderTab, ShopOrder } from '@storefront/core/contract/orderRecord';

export interface OrderTables {
  /** `record` is the whole order as JSON. The other columns are derived from it, to find it by. */
  orders: Pick<ShopOrder, 'id' | 'storeId' | 'number' | 'status' | 'customerId' | 'buyerId' | 'offlineId'> & {
    /** The order in which orders reached the seller. Null, like `tab`, until this one does. */
    position: number | null;
    tab: OrderTab | null;
    flagged: number;
    unpaid: number;
    searchText: string;
    record: string;
  };
  orderWords: { storeId: string; block: number; word: string; position: number };
  /** Every time zone's day starts on a quarter hour, so these add up to any store's day. */
  salesByQuarterHour: { storeId: string; startMs: number; amount: number };
}
