import { t } from 'i18next';
import type { ReactElement } from 'react';
import { SeenWhileOpen } from '../../../hooks/data/useAlerts';
import { useOrder } from '../../../hooks/data/useOrder';
import { useScreenTitle } from '../../../hooks/ui/useHeader';
import type { StackProps } from '../../../navigation/routes';
import { OrderPane } from './OrderPane';

export default function OrderDetailScreen({ route: { params } }: StackProps<'OrderDetail'>): ReactElement {
  const number = useOrder(params.orderId).data?.number;
  useScreenTitle(number ? t('orders.title', { number }) : undefined);
  return (
    <>
      <OrderPane orderId={params.orderId} />
      {!!number && <SeenWhileOpen id={params.orderId} />}
    </>
  );
}
