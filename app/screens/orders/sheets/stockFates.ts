import type { OrderRefund, ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { IconName } from '../../../components/Icon';
import { useRead } from '../../../hooks/data/useRead';
import { refundedItems } from '../../../utils/orderWords';

/** The ids of the order's lines whose product has been deleted, and so has no stock to go back to. */
export function useDeletedLines(order: ShopOrder, enabled: boolean): Set<string> {
  const catalog = useRead('GET /stores/:id/orders/:orderId/products', { params: { orderId: order.id }, enabled }).data;
  const listed = new Set(catalog?.items.map(product => product.id));
  return new Set(order.lines.flatMap(({ id, productId }) => (catalog && productId && !listed.has(productId) ? id : [])));
}

/** What becomes of the units that a refund takes, in words that serve before and after it is made. */
export function useStockFates(order: ShopOrder, { lines }: Pick<OrderRefund, 'lines'>): { icon: IconName; label: string }[] {
  const deleted = useDeletedLines(
    order,
    lines.some(line => line.restocked > 0)
  );
  const returning = (isDeleted: boolean): string =>
    refundedItems(order, { lines: lines.filter(line => deleted.has(line.lineId) === isDeleted) }, 'restocked');
  const fates = [
    ['inventory-2', 'restocked', returning(false)],
    ['remove-shopping-cart', 'deleted', returning(true)],
    ['delete-outline', 'writtenOff', refundedItems(order, { lines }, 'writtenOff')],
  ] as const;
  return fates.flatMap(([icon, fate, items]) => (items ? { icon, label: t(`orders.refund.${fate}`, { items }) } : []));
}
