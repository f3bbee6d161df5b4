import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import type { ReactNode } from 'react';
import { AwaitRead, ReadPending } from '../../../components/AwaitRead';
import { useOrder } from '../../../hooks/data/useOrder';
import { useRead } from '../../../hooks/data/useRead';

/** A form waits for its customer, if it has one, since a business has its own prices. */
export function AwaitCustomer({ id, children }: { id?: string | null; children: (customer?: ShopCustomer) => ReactNode }): ReactNode {
  const read = useRead('GET /stores/:id/customers/:customerId', { params: { customerId: id ?? '' }, enabled: !!id });
  return id ? <AwaitRead read={read}>{children}</AwaitRead> : children();
}

export interface OrderRecords {
  order: ShopOrder;
  /** The order's own, as the catalog has them now. */
  products: ShopProduct[];
  customer?: ShopCustomer;
}

export function AwaitOrder({ id, children }: { id: string; children: (records: OrderRecords) => ReactNode }): ReactNode {
  const read = useOrder(id);
  const catalog = useRead('GET /stores/:id/orders/:orderId/products', { params: { orderId: id }, fresh: true });
  const [order, products] = [read.data, catalog.data?.items];
  if (!order || !products) return <ReadPending {...(order ? catalog : read)} />;
  return <AwaitCustomer id={order.customerId}>{customer => children({ order, products, customer })}</AwaitCustomer>;
}
