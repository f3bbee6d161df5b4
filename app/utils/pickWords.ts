import type { ReplyOf } from '@storefront/core/contract/endpoints';
import type { PickNeed } from '@storefront/core/rules/orders/preparing';
import { t } from 'i18next';

export type PickItem = ReplyOf<'GET /stores/:id/pick-list'>['items'][number];
type StockNeed = Pick<PickItem, 'qty' | 'inStock' | 'missing' | 'orders'>;

/** "12 needed · 5 in stock · 7 missing". Shown only for orders confirmed for a later day, which hold no stock yet. */
export function stockWords({ qty, inStock, missing, orders }: StockNeed): string | undefined {
  if (!orders.some(need => need.confirmed)) return undefined;
  return inStock === null ? t('catalog.madeToOrder') : t(missing > 0 ? 'packing.missing' : 'packing.covered', { qty, inStock, missing });
}

export const notesOf = ({ lineNotes, note }: PickNeed): string[] => [
  ...lineNotes.map(line => t('packing.lineNote', line)),
  ...(note ? [note] : []),
];
