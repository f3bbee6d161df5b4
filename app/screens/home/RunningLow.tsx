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

export function RunningLow({ count }: { count: number }): ReactElement {
  const { navigate } = useNavigation<TabProps<'Home'>['navigation']>();
  const products = useRead('GET /stores/:id/products', { query: { lowStock: true, limit: SHOWN } });
  return (
    <AwaitRead read={products}>
      {({ items }) => (
        <Card rows title={t('home.runningLow')} testID="running-low">
          {items.map(({ id, name, stock }) => (
            <ListRow
              key={id}
              title={name}
              trailing={
                <StatusPill
                  tone={stock === 0 ? 'danger' : 'warning'}
                  label={t(stock === 0 ? 'home.soldOut' : 'home.left', { count: stock })}
                />
              }
              onPress={() => navigate('ProductEditor', { productId: id })}
            />
          ))}
          {count > SHOWN && (
            <Button
              kind="quiet"
              label={t('home.seeAll', { count })}
              onPress={() => navigate('Catalog', { segment: 'products', lowStock: true })}
            />
          )}
        </Card>
      )}
    </AwaitRead>
  );
}
