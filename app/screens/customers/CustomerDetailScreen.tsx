import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { statementOf } from '@storefront/core/rules/orders/statement';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { CardRow } from '../../components/ListRow';
import { OrderStatusPill } from '../../components/OrderStatusPill';
import { useFormats } from '../../contexts/shop';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useHeaderButtons } from '../../hooks/ui/useHeader';
import { usePagedList } from '../../hooks/data/usePagedList';
import { useRead } from '../../hooks/data/useRead';
import type { StackProps } from '../../navigation/routes';
import { CustomerSummary } from './CustomerSummary';

function OrderHistoryRow({ order, onPress }: { order: ShopOrder; onPress: () => void }): ReactElement {
  const { money, dateTime } = useFormats();
  return (
    <CardRow
      title={t('orders.title', { number: order.number })}
      subtitle={[dateTime(order.createdAt), order.due > 0 && t('orders.payment.due', { amount: money(order.due) })]
        .filter(Boolean)
        .join(' · ')}
      trailing={money(statementOf(order).value)}
      onPress={onPress}
    >
      <OrderStatusPill order={order} />
    </CardRow>
  );
}

export default function CustomerDetailScreen({ navigation, route }: StackProps<'CustomerDetail'>): ReactElement {
  const { customerId } = route.params;
  const read = useRead('GET /stores/:id/customers/:customerId', { params: { customerId } });
  const orders = usePagedList('GET /stores/:id/orders', { query: { customerId } });
  const newOrder = { label: t('titles.NewOrder'), onPress: () => navigation.navigate('NewOrder', { customerId }) };
  // With no orders yet, the empty list has that button.
  useHeaderButtons([
    ...(orders.data?.length ? [{ icon: 'add-shopping-cart', ...newOrder } as const] : []),
    { icon: 'edit', label: t('customers.edit'), onPress: () => navigation.navigate('CustomerEditor', { customerId }) },
  ]);

  return (
    <Screen scroll={false}>
      <AwaitRead read={read}>
        {customer => (
          <PagedList
            list={orders}
            header={<CustomerSummary customer={customer} />}
            renderRow={order => <OrderHistoryRow order={order} onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })} />}
            empty={{ icon: 'receipt-long', title: t('customers.noOrders'), action: newOrder }}
          />
        )}
      </AwaitRead>
    </Screen>
  );
}
