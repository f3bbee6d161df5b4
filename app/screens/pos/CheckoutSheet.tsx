import { blocksCharge } from '@storefront/core/rules/till/tillBill';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { TapShield } from '../../components/TapShield';
import { useTill } from '../../contexts/till';
import { useOnline } from '../../hooks/data/useOnline';
import { useTapPause } from '../../hooks/ui/useTapPause';
import { useLapsedBooking } from './BookingHandover';
import { CardWait, CardWaitButtons } from './CardWait';
import { PayButton, PayChoice, type SaleMethod } from './PayChoice';
import { AttachCustomer, PrintReceipt, ReceiptView } from './ReceiptView';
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
  function currentStep(): { name: string; title: string; body: ReactElement | null; buttons: ReactElement } {
    if (receipt) {
      const buttons = (
        <>
          <AttachCustomer {...receipt} />
          <PrintReceipt {...receipt} shelf={priced.shelf} />
          <Button label={t('pos.receipt.next')} onPress={close} />
        </>
      );
      return { name: 'receipt', title: t('pos.receipt.title'), body: <ReceiptView {...receipt} shelf={priced.shelf} />, buttons };
    }
    if (charge) {
      const props = { charge, checkout };
      return {
        name: `card ${isWaiting}`,
        title: t('pos.card.title'),
        body: <CardWait {...props} />,
        buttons: <CardWaitButtons {...props} />,
      };
    }
    if (isBlocked) {
      const body = failure ? null : <Notice tone="warning" message={t('pos.problem.checkCart')} />;
      return {
        name: 'blocked',
        title: t('pos.charge'),
        body,
        buttons: <Button label={t('pos.problem.backToCart')} onPress={() => onClose('cart')} />,
      };
    }
    return {
      name: `pay ${bill.total}`,
      title: t('pos.charge'),
      body: <PayChoice {...paying} onMethod={setMethod} onCash={setCash} />,
      buttons: <PayButton {...paying} />,
    };
  }
  const { name, title, body, buttons } = currentStep();
  const footer = (
    <TapShield up={useTapPause(name)}>
      <Stack>{buttons}</Stack>
    </TapShield>
  );

  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {!!failure && !receipt && <Notice tone="danger" message={failure} />}
      {body}
    </Sheet>
  );
}
