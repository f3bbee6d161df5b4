import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { packingOf } from '@storefront/core/rules/orders/preparing';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StatusPill } from '../../../components/StatusPill';

/** How far the packing has come, once it has begun. */
export function PackedPill({ order }: { order: ShopOrder }): ReactElement | null {
  const { packed, all } = packingOf(order);
  if (!canTake(order, 'pack') || packed === 0) return null;
  if (packed === all) return <StatusPill tone="success" icon="inventory-2" label={t('packing.packed')} />;
  return <StatusPill tone="neutral" icon="inventory-2" label={t('packing.partPacked', { packed, all })} />;
}
