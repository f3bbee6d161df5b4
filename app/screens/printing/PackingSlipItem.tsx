import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { MenuItem } from '../../components/MenuItem';
import { packingSlips } from './packingSlips';
import { usePrinting } from './usePrinting';

/** For an order's menu. A sale at the till, or a closed order, has nothing to pack. */
export function PackingSlipItem({ order, onDone }: { order: ShopOrder; onDone: () => void }): ReactElement | null {
  const printing = usePrinting(t('packing.slip'), (store, formats) => packingSlips([order], store, formats), onDone);
  if (order.channel === 'pos' || isClosed(order)) return null;
  return (
    <>
      <MenuItem icon="print" label={t('packing.slip')} onPress={printing.start} />
      {printing.sheet}
    </>
  );
}
