import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { packingSlips } from '../printing/packingSlips';
import { usePrinting } from '../printing/usePrinting';

/** A closed order has nothing to pack, and so no slip. */
export function PackingSlipButton({ order }: { order: ShopOrder }): ReactElement | null {
  const { t } = useTranslation();
  const printing = usePrinting(t('packing.slip'), (store, formats) => packingSlips([order], store, formats));
  if (isClosed(order)) return null;
  return (
    <>
      <Button kind="secondary" icon="print" label={t('packing.slip')} busy={printing.busy} onPress={printing.start} />
      {printing.sheet}
    </>
  );
}
