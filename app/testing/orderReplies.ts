import { tabOf } from '@storefront/core/rules/orders/orderFacts';
import { orderOf } from '@storefront/core/testing/orders';

export const numbered = (number, fields = {}) => ({
  ...orderOf([[2, 1000, 'loaf']], { number, position: number }),
  shortages: [],
  ...fields,
});

/** The order after a change that someone has saved. */
export const revised = (order, fields) => ({ ...order, ...fields, version: order.version + 1 });

export function pageOf(items, nextCursor = null, all = items) {
  const count = tab => all.filter(order => tabOf(order) === tab).length;
  return {
    items,
    nextCursor,
    counts: { new: count('new'), in_progress: count('in_progress'), done: count('done'), cancelled: count('cancelled') },
    filterCounts: { attention: 0, unpaid: 0, owed: 0, scheduled: 0 },
  };
}
