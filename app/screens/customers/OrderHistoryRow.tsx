import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { statementOf } from '@storefront/core/rules/orders/statement';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFormats } from '../../contexts/shop';
import { ListRow } from '../../components/ListRow';
import { OrderStatusPill } from '../../components/OrderStatusPill';

export function OrderHistoryRow({ order, onPress }: { order: ShopOrder; onPress: () => void }): ReactElement {
  const { money, dateTime } = useFormats();
  return (
    <ListRow
      title={t('orders.title', { number: order.number })}
      subtitle={[dateTime(order.createdAt), order.due > 0 && t('takings.due', { amount: money(order.due) })].filter(Boolean).join(' · ')}
      trailing={money(statementOf(order).value)}
      onPress={onPress}
    >
      <OrderStatusPill order={order} />
    </ListRow>
  );
}
