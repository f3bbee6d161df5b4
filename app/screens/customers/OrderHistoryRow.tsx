import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFormats } from '../../contexts/shop';
import { shownValue } from '../../utils/orderWords';
import { ListRow } from '../../components/ListRow';
import { OrderStatusPill } from '../../components/OrderStatusPill';

export function OrderHistoryRow({ order, onPress }: { order: ShopOrder; onPress: () => void }): ReactElement {
  const { money, dateTime } = useFormats();
  return (
    <ListRow
      title={t('orders.title', { number: order.number })}
      subtitle={[dateTime(order.createdAt), order.due > 0 && t('takings.due', { amount: money(order.due) })].filter(Boolean).join(' · ')}
      trailing={money(shownValue(order))}
      onPress={onPress}
    >
      <OrderStatusPill order={order} />
    </ListRow>
  );
}
