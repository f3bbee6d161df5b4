import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { minorDigits } from '@storefront/core/rules/money/amounts';
import { roundTenders } from '@storefront/core/rules/till/tillBill';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipChoices } from '../../components/Chip';
import { Copy } from '../../components/Copy';
import { FilterTabs } from '../../components/FilterTabs';
import { AmountField } from '../../components/form/AmountField';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { TapShield } from '../../components/TapShield';
import { ValueRow } from '../../components/ValueRow';
import { useFormats } from '../../contexts/shop';
import type { Checkout } from './useTendering';
import { useOnline } from '../../hooks/data/useOnline';
import { CodeEntry } from './CodeEntry';

export type PayMethod = ShopOrder['paymentMethod'];

/** A blank amount means the exact one. */
export interface PayForm {
  tendered: number | null;
}

interface Props {
  checkout: Checkout;
  form: UseFormReturn<PayForm>;
  method: PayMethod;
}

const METHODS = ['cash', 'card', 'gift_card'] as const;

function CashTender({ total, form }: { total: number; form: Props['form'] }): ReactElement {
  const { t } = useTranslation();
  const { money, currency } = useFormats();
  const tendered = useWatch({ control: form.control, name: 'tendered' }) ?? total;
  const rounded = roundTenders(total, 10 ** minorDigits(currency)).map(value => ({ value, label: money(value) }));
  return (
    <>
      <ChipChoices
        label={t('pos.quickAmounts')}
        choices={[{ value: total, label: t('pos.exact') }, ...rounded]}
        value={tendered}
        onChange={value => form.setValue('tendered', value === total ? null : value, { shouldValidate: true })}
      />
      <AmountField
        control={form.control}
        name="tendered"
        optional
        currency={currency}
        label={t('pos.tendered')}
        enterKeyHint="done"
        onSubmitEditing={() => void form.trigger()}
        check={value => (value < total ? t('pos.tenderedShort', { amount: money(total - value) }) : undefined)}
      />
      <ValueRow strong label={t('pos.change')} value={tendered >= total ? money(tendered - total) : '–'} color="success" />
    </>
  );
}

export function PayChoice({ checkout, form, method, onMethod }: Props & { onMethod: (method: PayMethod) => void }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const online = useOnline();
  const { total, discount, giftCardApplied } = checkout.bill;
  const notes = [
    checkout.cart.customer?.name,
    discount > 0 && t('pos.afterDiscount', { amount: money(discount) }),
    giftCardApplied > 0 && t('pos.afterGiftCard', { amount: money(giftCardApplied) }),
  ].filter(Boolean);
  const showsGiftCard = total === 0 ? giftCardApplied > 0 : method === 'gift_card';
  return (
    <TapShield up={checkout.busy}>
      <Stack gap="md">
        <Stack gap="none">
          <Copy center variant="small" color="muted">
            {t('pos.toPay')}
          </Copy>
          <Copy center variant="display">
            {money(total)}
          </Copy>
          {notes.length > 0 && (
            <Copy center variant="small" color="muted">
              {notes.join(' · ')}
            </Copy>
          )}
        </Stack>
        {total > 0 && (
          <FilterTabs tabs={METHODS.map(value => ({ value, label: t(`pos.method.${value}`) }))} value={method} onChange={onMethod} />
        )}
        {total > 0 && method === 'cash' && <CashTender total={total} form={form} />}
        {total > 0 && method === 'card' && (
          <Notice
            tone={online ? 'info' : 'danger'}
            icon={online ? 'credit-card' : 'cloud-off'}
            message={t(online ? 'pos.card.hint' : 'pos.card.offline')}
          />
        )}
        {showsGiftCard && <CodeEntry field="giftCardCode" {...checkout} />}
        {showsGiftCard && total > 0 && giftCardApplied > 0 && (
          <Notice message={t('pos.giftPart', { part: money(giftCardApplied), rest: money(total) })} />
        )}
      </Stack>
    </TapShield>
  );
}

export function PayButton({ checkout, form, method }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const online = useOnline();
  const { bill, busy, take } = checkout;
  const amount = money(bill.total);

  if (bill.total === 0) {
    const byGiftCard = bill.giftCardApplied > 0;
    const label = byGiftCard ? t('pos.takeGiftCard', { amount: money(bill.giftCardApplied) }) : t('pos.complete');
    return <Button kind="pay" label={label} busy={busy} onPress={() => void take(byGiftCard ? 'gift_card' : 'cash', null)} />;
  }
  if (method === 'card') {
    const label = t('pos.card.start', { amount });
    return (
      <Button
        kind="pay"
        icon="credit-card"
        label={label}
        disabled={!online}
        progress={checkout.cardProgress}
        onPress={checkout.chargeCard}
      />
    );
  }
  if (method === 'gift_card') return <Button kind="pay" disabled label={t('pos.complete')} onPress={() => undefined} />;
  const takeCash = form.handleSubmit(({ tendered }) => take('cash', tendered ?? bill.total));
  return <Button kind="pay" icon="payments" label={t('pos.takeCash', { amount })} busy={busy} onPress={takeCash} />;
}
