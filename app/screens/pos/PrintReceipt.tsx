import type { Shelf } from '@storefront/core/rules/till/tillBill';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { sharePage } from '../../services/device/printing';
import type { SaleReceipt } from '../../services/till/counter';
import { giftBalanceRow, receiptOfOrder, receiptOfQueuedSale, receiptPage } from '../printing/receipts';
import { usePrinting } from '../printing/usePrinting';

/** Only the till knows what cash was handed over, and what a gift card holds after the sales that still wait on it. */
export function PrintReceipt({ sale, order, shelf }: SaleReceipt & { shelf: Shelf }): ReactElement {
  const printing = usePrinting(t('receipts.title'), (store, formats) => {
    const { tendered, giftCardCode } = sale;
    const change = tendered === null ? 0 : tendered - (order ?? sale).total;
    const footnotes = [
      ...(tendered && change > 0
        ? [
            { label: t('receipts.tendered'), amount: tendered },
            { label: t('pos.change'), amount: change },
          ]
        : []),
      ...(giftCardCode ? [giftBalanceRow(shelf.giftBalance(giftCardCode), giftCardCode.slice(-4))] : []),
    ];
    return receiptPage({ ...(order ? receiptOfOrder(order) : receiptOfQueuedSale(sale, store)), footnotes }, store, formats);
  });
  return (
    <>
      <Button
        kind="secondary"
        icon="print"
        label={t(sharePage ? 'receipts.printOrShare' : 'receipts.print')}
        busy={printing.busy}
        onPress={printing.start}
      />
      {printing.sheet}
    </>
  );
}
