import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Card, Divider } from '../../../components/Card';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { LabelledChips } from '../../../components/form/LabelledChips';
import { InputBox } from '../../../components/InputBox';
import { SumRows } from '../../../components/SumRows';
import { useFormats } from '../../../contexts/shop';
import type { NewOrderValues } from './useNewOrder';
import type { PricedCart } from './usePricedCart';

const METHODS = ['cash', 'card'] as const;

interface CodeProps {
  control: Control<NewOrderValues>;
  name: 'couponCode' | 'giftCardCode';
  label: string;
  hint?: string;
  problem?: string;
  /** A code that matches nothing may be half typed, so that is said only once the seller moves on. */
  unknown: boolean;
}

function CodeField({ control, name, label, hint, problem, unknown }: CodeProps): ReactElement {
  const { field, formState } = useController({ control, name });
  const [typing, setTyping] = useState(false);
  const error = unknown && typing ? undefined : problem;
  return (
    <FieldFrame optional label={label} hint={hint} error={error} attempt={formState.submitCount}>
      <InputBox
        ref={field.ref}
        aria-label={label}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={LIMITS.code}
        value={field.value}
        invalid={error !== undefined}
        onChangeText={text => {
          setTyping(true);
          field.onChange(text);
        }}
        onBlur={() => setTyping(false)}
      />
    </FieldFrame>
  );
}

export function PaymentTermsCard({ control, cart }: { control: Control<NewOrderValues>; cart: PricedCart }): ReactElement {
  const { money } = useFormats();
  const { field: method } = useController({ control, name: 'paymentMethod' });
  const { couponProblem, giftCard } = cart;
  const giftStanding = giftCard === null ? 'unknown' : giftCard?.status;

  return (
    <Card title={t('newOrder.payment')} testID="payment-terms">
      {(cart.total > 0 || cart.lines.length === 0) && (
        <LabelledChips
          label={t('newOrder.paysBy')}
          hint={t('newOrder.paysLater')}
          choices={METHODS.map(value => ({ value, label: t(`orders.payment.method.${value}`) }))}
          value={method.value}
          onChange={method.onChange}
        />
      )}
      <CodeField
        control={control}
        name="couponCode"
        label={t('newOrder.coupon')}
        problem={
          couponProblem === 'coupon_minimum'
            ? t('pos.problem.minimum', { amount: money(cart.couponShortfall) })
            : couponProblem
              ? t(`refusals.${couponProblem}`)
              : undefined
        }
        unknown={couponProblem === 'coupon_unknown'}
      />
      <CodeField
        control={control}
        name="giftCardCode"
        label={t('newOrder.giftCard')}
        hint={giftCard ? t('newOrder.giftCardBalance', { amount: money(giftCard.balance) }) : undefined}
        problem={giftStanding && giftStanding !== 'active' ? t(`newOrder.giftCardProblems.${giftStanding}`) : undefined}
        unknown={giftStanding === 'unknown'}
      />
      <Divider />
      <SumRows sums={cart.sums} />
    </Card>
  );
}
