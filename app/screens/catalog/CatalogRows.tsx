import type { ShopProduct } from '@storefront/core/contract/products';
import type { ShopService } from '@storefront/core/contract/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProductThumb } from '../../components/ProductThumb';
import { StatusPill } from '../../components/StatusPill';
import { useFormats } from '../../contexts/shop';

export function ProductRow({ product, onPress }: { product: ShopProduct; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { name, photos, price, stock, lowStockAt, active } = product;
  const isLow = active && stock <= lowStockAt;
  return (
    <Card rows>
      <ListRow
        leading={<ProductThumb name={name} photo={photos[0]} />}
        title={name}
        subtitle={isLow ? undefined : t('catalog.inStock', { count: stock })}
        trailing={money(price)}
        onPress={onPress}
      >
        {isLow && stock === 0 && <StatusPill tone="danger" label={t('catalog.soldOut')} />}
        {isLow && stock > 0 && <StatusPill tone="warning" label={t('catalog.left', { count: stock })} />}
        {!active && <StatusPill tone="neutral" label={t('catalog.filters.inactive')} />}
      </ListRow>
    </Card>
  );
}

export function ServiceRow({ service, onPress }: { service: ShopService; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { name, price, durationMin, active } = service;
  return (
    <Card rows>
      <ListRow
        icon="event-available"
        title={name}
        subtitle={t('common.minutes', { count: durationMin })}
        trailing={money(price)}
        onPress={onPress}
      >
        {!active && <StatusPill tone="neutral" label={t('catalog.filters.inactive')} />}
      </ListRow>
    </Card>
  );
}
