import type { Generated } from 'kysely';
import type { BuyerBooking } from '@storefront/core/contract/bookings';
import type { ShopCoupon } from '@storefront/core/contract/coupons';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopDelivery, Trip } from '@storefront/core/contract/deliveries';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { CardPayment } from '@storefront/core/contract/payments';
import type { ShopProduct, StockMove } from '@storefront/core/contract/products';
import type { ShopService } from '@storefront/core/contract/services';
import type { ShopStore } from '@storefront/core/contract/stores';
import type { BookedMove } from '@storefront/core/contract/takings';
import type { Listed } from './lists';
import type { OrderPlace } from '@storefront/core/rules/orders/orderFacts';

/** A record as a row: a boolean is 0 or 1, and a list or an object is JSON. */
export type Stored<Fields> = { [Name in keyof Fields]: Column<Fields[Name]> };
type Column<Value> = Value extends boolean ? number : Value extends object ? string : Value;

/** The rows of every table. */
export interface Tables {
  /** One row: where PostgreSQL held this data when a server last started on it. */
  dataPlace: { place: string };

  accounts: { id: string; email: string; createdAt: string };
  /** One row for each sign-in mail. `expiresAt` is its link's end, which comes after its code's. */
  signInCodes: {
    id: string;
    email: string;
    turn: number;
    codeHash: string;
    linkHash: string | null;
    tries: number;
    codeExpiresAt: string;
    expiresAt: string;
  };
  /** One pair of tokens. The pairs of one phone share a `signInId`. */
  tokens: {
    id: string;
    accountId: string;
    signInId: string;
    /** The pair that this one replaces. That pair stays valid until this one is first used, in case the reply was lost. */
    replacesId: string | null;
    accessHash: string;
    accessExpiresAt: string;
    refreshHash: string | null;
    userAgent: string | null;
    expiresAt: string;
  };
  idempotencyKeys: { accountId: string; key: string; fingerprint: string; status: number; body: string; expiresMs: number };
  rateCounts: { id: string; count: number; expiresAt: string };

  stores: Stored<ShopStore> & Listed;
  /** Each transaction first locks this row, which makes it the store's only writer. `counters` is JSON. */
  storeCounters: { storeId: string; writes: number; counters: string };
  /** Tables of many small rows name their store by this number, since its id would be most of each row. */
  storeNumbers: { id: Generated<number>; storeId: string };
  /** The events of one write, as JSON, under its `writes` number. `day` counts days from 1970. */
  storeEvents: { storeNumber: number; seq: number; day: number; events: string };
  outbox: {
    id: string;
    storeId: string;
    kind: string;
    payload: string;
    attempts: number;
    createdAt: string;
    dueAt: string;
    /** Null for a job that is due at a set time, and not after a wait. */
    waitingSince: string | null;
    /** Jobs with the same `queue` run one at a time, by `turn`, which is the `writes` number that queued them. */
    queue: string | null;
    turn: number;
  };

  /** `photos` is a JSON list of paths. The routes put the server's address before them. */
  products: Stored<ShopProduct> &
    Listed & {
      deleted: number;
      barcodeKey: string | null;
      skuKey: string | null;
      categoryKey: string | null;
      /** When the shelf was last counted. */
      countedAt: string | null;
    };
  /** The stock ledger. */
  stockMoves: Omit<StockMove, 'id' | 'orderNumber'> & { productId: string; seq: number };

  /** The owner's last mail about waiting orders, which told of all those up to `lastPosition`. */
  waitingMails: { storeId: string; sentAt: string; lastPosition: number };
  /** `alert` is a `ShopAlert`, as JSON. */
  buyerCancels: { storeId: string; at: string; alert: string };

  /** Both sizes are JPEG. They are rows, not files, so that every process and every backup has them. */
  photos: { id: string; storeId: string; small: Buffer; large: Buffer };

  services: Stored<ShopService> & Listed & { deleted: number };

  customers: Stored<Omit<ShopCustomer, 'owes'>> & Listed;
  /** `id` is that of a customer who was merged into `customerId`. */
  mergedCustomers: { id: string; storeId: string; customerId: string };

  /** `liveCode` is the code without case, and null once the coupon is deleted, which frees the code. */
  coupons: Stored<ShopCoupon> & Listed & { liveCode: string | null };

  giftCards: Stored<Omit<ShopGiftCard, 'status' | 'customerName'>> & Listed & { voided: number };
  /** The gift card ledger. The row that issues a card has no order. */
  giftCardMoves: { storeId: string; giftCardId: string; seq: number; at: string; change: number; orderId: string | null };

  /** `record` is the whole order as JSON. The other columns are derived from it, to find it by. */
  orders: Pick<ShopOrder, 'id' | 'storeId' | 'number' | 'status' | 'customerId' | 'buyerId' | 'offlineId' | 'createdAt' | 'total'> & {
    /** As JSON. */
    customer: string;
    /** The order in which orders reached the seller. Null, like `tab`, until this one does. */
    position: number | null;
    tab: OrderPlace | null;
    fulfilment: ShopOrder['fulfilment'];
    /** From `sortKeyOf`, once the order has reached the seller. */
    dueKey: string | null;
    /** `dueKey`, while the order can run late. */
    lateKey: string | null;
    finishKey: string | null;
    flagged: number;
    unpaid: number;
    /** What is due, once the order is fulfilled. */
    owed: number;
    /** Refunds that are pending or have failed. */
    openRefunds: number;
    searchText: string;
    record: string;
  };
  /** `record` is the whole invoice or credit note as JSON. It never changes. */
  invoices: { id: string; storeId: string; number: number; orderId: string; customerId: string; searchText: string; record: string };
  orderWords: { storeNumber: number; block: number; word: string; position: number };
  /** Every move of money, of an order or a gift card. A row is never changed: a later one reverses it. */
  moneyLedger: Pick<BookedMove, 'day' | 'time' | 'kind' | 'tender' | 'amount' | 'orderNumber' | 'giftCardId'> & {
    storeNumber: number;
    atMs: number;
    seq: number;
    bookedMs: number;
    /** Null where it is the row's own day and time. */
    bookedLocal: string | null;
    /** JSON: a list of `[percent, base, tax]`. */
    taxes: string | null;
    isReversal: number;
  };
  /** The ledger's sums for each day. `part` is the tender or the percent. `bookedOn` counts the rows written on the later day `part`. */
  dayTotals: { storeNumber: number; day: string; figure: BookedMove['kind'] | 'base' | 'tax' | 'bookedOn'; part: string; amount: number };

  /** `id` is the `paymentRef`, and the secret in the checkout link. `status` is what the gateway said, or what a till heard of that before a restore. */
  payments: Omit<CardPayment, 'paymentRef' | 'sale'> & {
    id: string;
    storeId: string;
    gateway: string;
    chargeId: string | null;
    /** JSON. Null for an online order's payment. */
    sale: string | null;
    /** Set while the money is held with no sale, and sorts those payments by age. */
    unmatchedKey: string | null;
    refundAttempt: number;
    createdAt: string;
  };
  payoutAccounts: { storeId: string; gateway: string; holder: string; masked: string };

  /** `driverKey` is the secret in the driver's link. It is null for a delivery that had ended in release 0.1.0. */
  runs: { id: string; storeId: string; driverKey: string | null; createdAt: string; sortKey: string };
  /** `trip` is JSON, and `place` is the stop's place in its run. */
  deliveries: Omit<ShopDelivery, keyof Trip | 'driverUrl'> & Listed & { trip: string; place: number };
  /** A quote holds for one version of its order. Confirming it changes the order, so it works once. */
  deliveryQuotes: { id: string; storeId: string; orderId: string; orderVersion: number; quote: number; trip: string; expiresAt: string };

  /** `startKey` is the start and then the id, which orders a list. `buyerId` is null for a booking that the seller made. */
  bookings: Omit<BuyerBooking, 'serviceName'> & { startKey: string; buyerId: string | null; mailFailed: number };
}
