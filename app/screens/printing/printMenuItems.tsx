// What an order's menu can print.
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { MenuItem } from '../../components/MenuItem';
import { useServices } from '../../contexts/services';
import { packingSlips } from './packingSlips';
import { giftBalanceRow, receiptOfOrder, receiptPage } from './receipts';
import { usePrinting, type PageMaker } from './usePrinting';

const BALANCE_TIMEOUT_MS = 5000;

type Props = { order: ShopOrder; onDone: () => void };
type ItemProps = { icon: IconName; label: string; page: PageMaker; onDone: () => void };

function PrintItem({ icon, label, page, onDone }: ItemProps): ReactElement {
  const printing = usePrinting(label, page, onDone);
  return (
    <>
      <MenuItem icon={icon} label={label} onPress={printing.start} />
      {printing.sheet}
    </>
  );
}

/** A sale at the till, or a closed order, has nothing to pack. */
export function PackingSlipItem({ order, onDone }: Props): ReactElement | null {
  if (order.channel === 'pos' || isClosed(order)) return null;
  const page: PageMaker = (store, formats) => packingSlips([order], store, formats);
  return <PrintItem icon="print" label={t('packing.slip')} page={page} onDone={onDone} />;
}

export function ReceiptMenuItem({ order, onDone }: Props): ReactElement {
  const { api } = useServices();
  const page: PageMaker = async (store, formats) => {
    const receipt = receiptOfOrder(order);
    const request = order.giftCardId && { params: { giftCardId: order.giftCardId }, timeoutMs: BALANCE_TIMEOUT_MS };
    // With no connection the receipt still prints, without a balance that may be out of date.
    const card = request && (await api.call('GET /stores/:id/gift-cards/:giftCardId', request).catch(() => null));
    if (card && card.status !== 'void') receipt.footnotes.push(giftBalanceRow(card.balance, card.code.slice(-4)));
    return receiptPage(receipt, store, formats);
  };
  return <PrintItem icon="receipt" label={t('receipts.title')} page={page} onDone={onDone} />;
}
