import type { ShopStore } from '@storefront/core/contract/stores';
import { priceReceipt } from '@storefront/core/rules/money/pricing';
import { sumsOfCart } from '@storefront/core/rules/orders/statement';
import type { Shelf } from '@storefront/core/rules/till/tillBill';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Copy, Hint } from '../../components/Copy';
import { IconSquare } from '../../components/IconSquare';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { SumRows } from '../../components/SumRows';
import { ValueRow } from '../../components/ValueRow';
import { useFormats, useShop } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { useOrderAction } from '../../hooks/data/useOrderAction';
import { sharePage } from '../../services/device/printing';
import type { SaleReceipt } from '../../services/till/counter';
import { showToast } from '../../services/toasts';
import { giftBalanceRow, receiptOfOrder, receiptOfQueuedSale, receiptPage, type Receipt } from '../printing/receipts';
import { usePrinting } from '../printing/usePrinting';
import { TillCustomerSheet } from './TillCustomerSheet';

type Sold = SaleReceipt & { shelf: Shelf };

const customerOn = ({ sale, order }: SaleReceipt): string | undefined => (order?.customer ?? sale.customer ?? sale.laterCustomer)?.name;

const changeOn = ({ sale, order }: SaleReceipt): number => (sale.tendered === null ? 0 : sale.tendered - (order ?? sale).total);

export function ReceiptView({ sale, order, shelf }: Sold): ReactElement {
  const { money, dateTime } = useFormats();
  const { name, tax } = useShop();
  const totals = order ?? priceReceipt(sale, tax);
  const sums = sumsOfCart(totals);
  const change = changeOn({ sale, order });
  const customer = customerOn({ sale, order });
  const code = sale.giftCardCode;
  const paid = t('pos.receipt.paid', { amount: money(totals.total || totals.giftCardApplied) });

  return (
    <>
      <Stack gap="xs" style={styles.head}>
        <IconSquare icon="check" tone="success" size={56} />
        <Copy center role="alert" variant="figure">
          {change > 0 ? t('pos.receipt.changeDue', { amount: money(change) }) : paid}
        </Copy>
        <Hint center>
          {[name, order && t('orders.title', { number: order.number }), dateTime(sale.soldAt)].filter(Boolean).join(' · ')}
        </Hint>
      </Stack>
      {!order && <Notice icon="cloud-upload" message={t('pos.receipt.waits')} />}
      <Stack gap="xs">
        {sums.goods.map((line, index) => (
          <ValueRow key={index} label={t('pos.receipt.line', { qty: line.qty, name: line.name })} value={money(line.amount)} />
        ))}
      </Stack>
      <Divider />
      <Stack gap="xs">
        <Stack gap="xs" testID="sale-totals">
          <SumRows sums={sums} />
        </Stack>
        {totals.total > 0 && <ValueRow label={t(`pos.method.${sale.paymentMethod}`)} value={money(sale.tendered ?? totals.total)} />}
        {change > 0 && <ValueRow label={t('pos.change')} value={money(change)} />}
        {!!code && <ValueRow label={t('pos.receipt.giftCardLeft', { ending: code.slice(-4) })} value={money(shelf.giftBalance(code))} />}
        {!!customer && <ValueRow label={t('newOrder.customer')} value={customer} />}
      </Stack>
    </>
  );
}

/** Only the till knows what cash was handed over, and what a gift card holds after the sales that still wait on it. */
function printedReceipt({ sale, order, shelf }: Sold, store: ShopStore): Receipt {
  const { tendered, giftCardCode } = sale;
  const change = changeOn({ sale, order });
  const footnotes: Receipt['footnotes'] = [];
  if (tendered && change > 0) footnotes.push({ label: t('receipts.tendered'), amount: tendered });
  if (change > 0) footnotes.push({ label: t('pos.change'), amount: change });
  if (giftCardCode) footnotes.push(giftBalanceRow(shelf.giftBalance(giftCardCode), giftCardCode.slice(-4)));
  return { ...(order ? receiptOfOrder(order) : receiptOfQueuedSale(sale, store)), footnotes };
}

function AttachCustomer(receipt: SaleReceipt): ReactElement | null {
  const { counter, queue } = useTill();
  const [picking, setPicking] = useState(false);
  const amend = (fields: Partial<SaleReceipt>): void =>
    counter.state.setState(({ receipt: shown }) => ({
      receipt: shown?.sale.offlineId === receipt.sale.offlineId ? { ...shown, ...fields } : shown,
    }));
  const attach = useOrderAction('POST /orders/:id/customer', { onDone: order => amend({ order }), onOvertaken: order => amend({ order }) });

  function pick(laterCustomer: { id: string; name: string }): void {
    const { sale, order } = counter.state.getState().receipt ?? receipt;
    if (order) return void attach.run(order, { customerId: laterCustomer.id });
    queue.nameCustomer(sale.offlineId, laterCustomer).then(
      () => amend({ sale: { ...sale, laterCustomer } }),
      () => showToast({ tone: 'danger', title: t('common.wentWrong') })
    );
  }

  if (customerOn(receipt)) return null;
  return (
    <>
      <Button kind="secondary" icon="person-add" label={t('pos.receipt.attach')} progress={attach} onPress={() => setPicking(true)} />
      {picking && <TillCustomerSheet onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

export function ReceiptButtons({ onNext, ...sold }: Sold & { onNext: () => void }): ReactElement {
  const printing = usePrinting(t('receipts.title'), (store, formats) => receiptPage(printedReceipt(sold, store), store, formats));
  const label = t(sharePage ? 'receipts.printOrShare' : 'receipts.print');
  return (
    <>
      <AttachCustomer {...sold} />
      <Button kind="secondary" icon="print" label={label} busy={printing.busy} onPress={printing.start} />
      <Button label={t('pos.receipt.next')} onPress={onNext} />
      {printing.sheet}
    </>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center' } });
