import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { useRead } from '../../hooks/data/useRead';
import type { TabProps } from '../../navigation/routes';

const SHOWN = 5;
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
              <StatusPill tone={stock ? 'warning' : 'danger'} label={t(stock ? 'home.left' : 'home.soldOut', { count: stock })} />
            );
            return <ListRow key={id} title={name} trailing={pill} onPress={() => navigate('ProductEditor', { productId: id })} />;
          })}
          {count > SHOWN && <Button kind="quiet" label={t('home.seeAll', { count })} onPress={() => navigate('Catalog', LOW_STOCK)} />}
        </Card>
      )}
    </AwaitRead>
  );
}
