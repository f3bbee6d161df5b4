import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { Card, Divider } from '../../../components/Card';
import { useField, type FieldProps } from '../../../components/form/FieldFrame';
import { LabelledChips } from '../../../components/form/LabelledChips';
import { TextField } from '../../../components/form/TextField';
import { SumRows } from '../../../components/SumRows';
import { useFormats } from '../../../contexts/shop';
import { codeRefusal } from '../../../utils/sumWords';
import type { NewOrderValues } from './useNewOrder';
import type { PricedCart } from './usePricedCart';

const METHODS = ['cash', 'card'] as const;

/** An `unknown` code may be half typed, so that is said only once the seller moves on. */
function CodeField({ problem, unknown, ...field }: FieldProps<NewOrderValues> & { problem?: string; unknown: boolean }): ReactElement {
  const [typing, setTyping] = useState(false);
  const watch = { onChangeText: () => setTyping(true), onBlur: () => setTyping(false) };
  return <TextField {...field} {...watch} optional kind="code" maxLength={LIMITS.code} problem={unknown && typing ? undefined : problem} />;
}

export function PaymentTermsCard({ control, cart }: { control: Control<NewOrderValues>; cart: PricedCart }): ReactElement {
  const { money } = useFormats();
  const method = useField({ control, name: 'paymentMethod' });
  const methods = METHODS.map(value => ({ value, label: t(`orders.payment.method.${value}`) }));
  const { couponProblem, giftCard } = cart;
  const giftStanding = giftCard === null ? 'unknown' : giftCard?.status;

  return (
    <Card title={t('orders.payment.title')} testID="payment-terms">
      {(cart.total > 0 || cart.lines.length === 0) && (
        <LabelledChips {...method} label={t('newOrder.paysBy')} hint={t('newOrder.paysLater')} choices={methods} />
      )}
      <CodeField
        control={control}
        name="couponCode"
        label={t('newOrder.coupon')}
        problem={couponProblem ? codeRefusal(couponProblem, money) : undefined}
        unknown={couponProblem?.code === 'coupon_unknown'}
      />
      <CodeField
        control={control}
        name="giftCardCode"
        label={t('newOrder.giftCard')}
        hint={giftCard ? t('pos.balance', { amount: money(giftCard.balance) }) : undefined}
        problem={giftStanding && giftStanding !== 'active' ? t(`newOrder.giftCardProblems.${giftStanding}`) : undefined}
        unknown={giftStanding === 'unknown'}
      />
      <Divider />
      <SumRows sums={cart.sums} />
    </Card>
  );
}
