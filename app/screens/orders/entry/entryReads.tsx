import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import type { ReactNode } from 'react';
import { AwaitRead } from '../../../components/AwaitRead';
import { useOrder } from '../../../hooks/data/useOrder';
import { useRead } from '../../../hooks/data/useRead';

/** A form waits for its customer, if it has one, since a business has its own prices. */
export function AwaitCustomer({ id, children }: { id?: string | null; children: (customer?: ShopCustomer) => ReactNode }): ReactNode {
  const read = useRead('GET /stores/:id/customers/:customerId', { params: { customerId: id ?? '' }, enabled: !!id });
  return id ? <AwaitRead read={read}>{children}</AwaitRead> : children();
}

/** Waits for an order, and for its products as the catalog has them now. */
export function AwaitOrder({
  id,
  children,
}: {
  id: string;
  children: (order: ShopOrder, products: ShopProduct[]) => ReactNode;
}): ReactNode {
  const products = useRead('GET /stores/:id/orders/:orderId/products', { params: { orderId: id }, fresh: true });
  return (
    <AwaitRead read={useOrder(id)}>{order => <AwaitRead read={products}>{({ items }) => children(order, items)}</AwaitRead>}</AwaitRead>
  );
}
