import { useNavigation } from '@react-navigation/native';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { t } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Copy } from '../../components/Copy';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useStoreClock } from '../../hooks/ui/useClock';
import type { TabProps } from '../../navigation/routes';
import { dueStanding } from '../../utils/dueWords';
import { orderName } from '../../utils/orderWords';
import { viewAt } from '../orders/list/orderPlaces';
import { useOrderList } from '../orders/list/useOrderList';

const SHOWN = 5;
export const TO_PREPARE = { tab: 'in_progress', stage: 'toPrepare' } as const;
export const LOW_STOCK = { segment: 'products', lowStock: true } as const;

export function RunningLow({ count }: { count: number }): ReactElement {
  const { navigate } = useNavigation<TabProps<'Home'>['navigation']>();
  const products = useRead('GET /stores/:id/products', { query: { lowStock: true, limit: SHOWN } });
  return (
    <AwaitRead read={products}>
      {({ items }) => (
        <Card rows title={t('home.runningLow')} testID="running-low">
          {items.map(({ id, name, stock }) => {
            const pill = (
              <StatusPill tone={stock ? 'warning' : 'danger'} label={t(stock ? 'catalog.left' : 'pos.soldOut', { count: stock })} />
            );
            return <ListRow key={id} title={name} trailing={pill} onPress={() => navigate('ProductEditor', { productId: id })} />;
          })}
          {count > SHOWN && <Button kind="quiet" label={t('home.seeAll', { count })} onPress={() => navigate('Catalog', LOW_STOCK)} />}
        </Card>
      )}
    </AwaitRead>
  );
}

/** The head of the list of orders to prepare. */
export function UpNext({ count }: { count: number }): ReactElement {
  const { navigate } = useNavigation<TabProps<'Home'>['navigation']>();
  const formats = useFormats();
  const clock = useStoreClock();
  const today = storeDay(clock.now, clock.zone);
  const view = useMemo(() => viewAt(TO_PREPARE, '', today), [today]);
  const orders = useOrderList(view, clock).data?.slice(0, SHOWN);
  return (
    <Card rows title={t('home.upNext')} testID="up-next">
      {orders?.map(order => {
        const { label, tone } = dueStanding(order, formats, Date.parse(clock.now)) ?? { label: t('due.soon'), tone: 'neutral' };
        return (
          <ListRow key={order.id} title={orderName(order)} onPress={() => navigate('OrderDetail', { orderId: order.id })}>
            <Copy variant="small" color={tone}>
              {label}
            </Copy>
          </ListRow>
        );
      })}
      {count > SHOWN && <Button kind="quiet" label={t('home.seeAll', { count })} onPress={() => navigate('Orders', TO_PREPARE)} />}
    </Card>
  );
}
