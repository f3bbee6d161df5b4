import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../hooks/useOrder';
import type { StackProps } from '../navigation/routes';
import { OrderPane } from './orderDetail/OrderPane';

export default function OrderDetailScreen({ navigation, route: { params } }: StackProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const number = useOrder(params.orderId).data?.number;
  useLayoutEffect(() => {
    if (number) navigation.setOptions({ title: t('orders.title', { number }) });
  }, [navigation, number, t]);
  return <OrderPane key={params.orderId} orderId={params.orderId} />;
}
