import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Copy, Hint } from '../../components/Copy';
import { FilterTabs } from '../../components/FilterTabs';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { TapShield } from '../../components/TapShield';
import { useFormats } from '../../contexts/shop';
import { useOnline } from '../../hooks/data/useOnline';
import { CartProblem } from './CartProblem';
import { CashKeypad, cashReceived } from './CashKeypad';
import { CodeEntry, useTypedCodes } from './typedCodes';
import type { Checkout } from './useTendering';

export type SaleMethod = ShopOrder['paymentMethod'];

interface Props {
  checkout: Checkout;
  /** What was keyed in as the cash received. */
  cash: string;
  method: SaleMethod;
}

interface ChoiceProps extends Props {
  onMethod: (method: SaleMethod) => void;
  onCash: (keyed: string) => void;
}

const METHODS = ['cash', 'card', 'gift_card'] as const;

export function PayChoice({ checkout, cash, method, onMethod, onCash }: ChoiceProps): ReactElement {
  const { money } = useFormats();
  const online = useOnline();
  const { total, discount, taxAdded, giftCardApplied } = checkout.bill;
  const notes = [
    checkout.cart.customer?.name,
    discount > 0 && t('coupons.amountOff', { amount: money(discount) }),
    taxAdded > 0 && t('sums.withTax', { amount: money(taxAdded) }),
    giftCardApplied > 0 && t('pos.afterGiftCard', { amount: money(giftCardApplied) }),
  ].filter(Boolean);
  const showsGiftCard = total === 0 ? giftCardApplied > 0 : method === 'gift_card';
  const codes = useTypedCodes();
  // A code that was typed is applied on leaving its tab, or else its reason is shown there.
  const choose = (next: SaleMethod): void => void codes.apply('giftCardCode').then(isClear => isClear && onMethod(next));
  return (
    <TapShield up={checkout.busy} gap="md">
      <Stack gap="none">
        <Hint center>{t('pos.toPay')}</Hint>
        <Copy center variant="display">
          {money(total)}
        </Copy>
        {notes.length > 0 && <Hint center>{notes.join(' · ')}</Hint>}
      </Stack>
      {checkout.bill.problems.map(problem => (
        <CartProblem key={'id' in problem ? problem.id : problem.code} problem={problem} cart={checkout.cart} />
      ))}
      {total > 0 && (
        <FilterTabs tabs={METHODS.map(value => ({ value, label: t(`pos.method.${value}`) }))} value={method} onChange={choose} />
      )}
      {total > 0 && method === 'cash' && <CashKeypad total={total} keyed={cash} onChange={onCash} />}
      {total > 0 && method === 'card' && (
        <Notice
          tone={online ? 'info' : 'danger'}
          icon={online ? 'credit-card' : 'cloud-off'}
          message={t(online ? 'pos.card.hint' : 'pos.card.offline')}
        />
      )}
      {showsGiftCard && <CodeEntry autoFocus field="giftCardCode" {...checkout} />}
      {showsGiftCard && total > 0 && giftCardApplied > 0 && (
        <Notice message={t('pos.giftPart', { part: money(giftCardApplied), rest: money(total) })} />
      )}
    </TapShield>
  );
}

export function PayButton({ checkout, cash, method }: Props): ReactElement {
  const { money, currency } = useFormats();
  const online = useOnline();
  const { bill, busy, take, chargeCard, cardProgress } = checkout;
  const amount = money(bill.total);

  if (bill.total === 0) {
    const byGiftCard = bill.giftCardApplied > 0;
    const label = byGiftCard ? t('pos.takeGiftCard', { amount: money(bill.giftCardApplied) }) : t('pos.complete');
    return <Button kind="pay" label={label} busy={busy} onPress={() => take(byGiftCard ? 'gift_card' : 'cash', null)} />;
  }
  if (method === 'gift_card') return <Button kind="pay" disabled label={t('pos.complete')} onPress={() => undefined} />;
  const label = t(method === 'card' ? 'pos.card.start' : 'pos.takeCash', { amount });
  if (method === 'card') {
    return <Button kind="pay" icon="credit-card" label={label} disabled={!online} progress={cardProgress} onPress={chargeCard} />;
  }
  const received = cashReceived(cash, bill.total, currency);
  const isShort = received < bill.total;
  return <Button kind="pay" icon="payments" label={label} busy={busy} disabled={isShort} onPress={() => take('cash', received)} />;
}
