import { blocksCharge } from '@storefront/core/rules/till/tillBill';
import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TapPause } from '../../components/TapShield';
import { useTill } from '../../contexts/till';
import { useOnline } from '../../hooks/data/useOnline';
import { useLapsedBooking } from './BookingHandover';
import { CardWait, CardWaitButtons } from './CardWait';
import { PayButton, PayChoice, type SaleMethod } from './PayChoice';
import { ReceiptButtons, ReceiptView } from './ReceiptView';
import type { BilledCart } from './useBill';
import { useTendering } from './useTendering';

interface Props {
  priced: BilledCart;
  /** Names what a phone should show next, if that changes. */
  onClose: (next?: 'items' | 'cart') => void;
}

/** Paying, waiting for a card, and the receipt. They share one sheet, since iOS cannot swap two while the checkout is open above. */
export function CheckoutSheet({ priced, onClose }: Props): ReactElement {
  const online = useOnline();
  const { counter } = useTill();
  const { charge, receipt } = useStore(counter.state);
  const checkout = useTendering(priced);
  const [method, setMethod] = useState<SaleMethod>('cash');
  const [cash, setCash] = useState('');
  const paying = { checkout, cash, method };
  const { bill, busy, failure, isWaiting } = checkout;
  const hasLapsed = useLapsedBooking() !== null;
  const isBlocked = hasLapsed || bill.lines.length === 0 || bill.problems.some(problem => blocksCharge(problem, online));

  function close(): void {
    if (receipt || !busy) onClose(receipt ? 'items' : undefined);
  }
  /** The buttons ignore taps for a moment after `name` changes. */
  function step(name: string, title: string, body: ReactNode, buttons: ReactNode): ReactElement {
    const footer = (
      <TapPause after={name} gap="sm">
        {buttons}
      </TapPause>
    );
    return (
      <Sheet title={title} onClose={close} footer={footer}>
        {!!failure && !receipt && <Notice tone="danger" message={failure} />}
        {body}
      </Sheet>
    );
  }

  if (receipt) {
    const sold = { ...receipt, shelf: priced.shelf };
    return step('receipt', t('receipts.title'), <ReceiptView {...sold} />, <ReceiptButtons {...sold} onNext={close} />);
  }
  if (charge) {
    const props = { charge, checkout };
    return step(`card ${isWaiting}`, t('pos.card.title'), <CardWait {...props} />, <CardWaitButtons {...props} />);
  }
  if (isBlocked) {
    const body = !failure && <Notice tone="warning" message={t('pos.problem.checkCart')} />;
    return step('blocked', t('pos.charge'), body, <Button label={t('pos.problem.backToCart')} onPress={() => onClose('cart')} />);
  }
  const choice = <PayChoice {...paying} onMethod={setMethod} onCash={setCash} />;
  return step(`pay ${bill.total}`, t('pos.charge'), choice, <PayButton {...paying} />);
}
