import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { MenuItem } from '../../components/MenuItem';
import { useServices } from '../../contexts/services';
import { giftBalanceRow, receiptOfOrder, receiptPage, type Receipt } from './receipts';
import { usePrinting } from './usePrinting';

const BALANCE_TIMEOUT_MS = 5000;

/** For an order's menu. */
export function ReceiptMenuItem({ order, onDone }: { order: ShopOrder; onDone: () => void }): ReactElement {
  const { api } = useServices();

  /** With no connection the receipt still prints, without a balance that may be out of date. */
  async function withGiftBalance(receipt: Receipt): Promise<Receipt> {
    const { giftCardId } = order;
    if (!giftCardId) return receipt;
    const card = await api
      .call('GET /stores/:id/gift-cards/:giftCardId', { params: { giftCardId }, timeoutMs: BALANCE_TIMEOUT_MS })
      .catch(() => null);
    if (!card || card.status === 'void') return receipt;
    return { ...receipt, footnotes: [...receipt.footnotes, giftBalanceRow(card.balance, card.code.slice(-4))] };
  }
  const printing = usePrinting(
    t('receipts.title'),
    async (store, formats) => receiptPage(await withGiftBalance(receiptOfOrder(order)), store, formats),
    onDone
  );
  return (
    <>
      <MenuItem icon="receipt" label={t('receipts.title')} onPress={printing.start} />
      {printing.sheet}
    </>
  );
}
