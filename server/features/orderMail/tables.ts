export interface OrderMailTables {
  /** Mail to buyers that has not left yet, as JSON, under the version of the order that it tells of. */
  orderMails: { storeId: string; orderId: string; version: number; mail: string };
}
