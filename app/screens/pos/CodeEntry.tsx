import { cleanCouponCode, cleanGiftCardCode } from '@storefront/core/rules/text/codes';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useFormats, useShop } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { billNow, shelfAfter, type PricedCart } from './useBill';
import { useOnline } from '../../hooks/data/useOnline';
import { AppliedRow } from './AppliedRow';

const KINDS = {
  couponCode: { label: 'pos.coupon', icon: 'local-offer', clean: cleanCouponCode },
  giftCardCode: { label: 'pos.giftCard', icon: 'card-giftcard', clean: cleanGiftCardCode },
} as const;

const REFRESH_PATIENCE_MS = 3000;

interface Props extends PricedCart {
  field: keyof typeof KINDS;
  onRefused?: () => void;
}

/** The field for a coupon or a gift card. A code that does not apply stays in the field, with the reason. */
export function CodeEntry({ field, onRefused, cart, shelf, bill }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const store = useShop();
  const online = useOnline();
  const { counter, catalog, queue } = useTill();
  const form = useForm({ defaultValues: { code: '' } });
  const { isSubmitting } = form.formState;
  const { label, icon, clean } = KINDS[field];
  const applied = cart[field];

  function refusalOf(code: string): string | undefined {
    const { copy } = catalog.state.getState();
    const tried = { ...counter.state.getState().cart, couponCode: null, giftCardCode: null, [field]: code };
    for (const problem of billNow(tried, copy ? shelfAfter(copy, queue.state.getState().entries) : shelf, store).problems) {
      if (!('id' in problem) && problem.code !== 'too_large') return t(`refusals.${problem.code}`);
    }
  }
  const apply = form.handleSubmit(async typed => {
    const code = clean(typed.code);
    // The coupon or card may have been made a moment ago.
    if (online && refusalOf(code))
      await Promise.race([catalog.refresh(), new Promise(resolve => setTimeout(resolve, REFRESH_PATIENCE_MS))]);
    const message = refusalOf(code);
    if (message) {
      form.setError('code', { message });
      return onRefused?.();
    }
    counter.edit({ [field]: code });
    form.reset();
  });

  if (applied !== null) {
    const words =
      field === 'couponCode'
        ? { title: t('pos.couponNamed', { code: applied }), detail: bill.discount > 0 ? money(-bill.discount) : undefined }
        : {
            title: t('pos.giftCardNamed', { ending: applied.slice(-4) }),
            detail: t('pos.balance', { amount: money(shelf.giftBalance(applied)) }),
          };
    return <AppliedRow icon={icon} {...words} onRemove={() => counter.edit({ [field]: null })} />;
  }
  const spokenLabel = t('pos.applyNamed', { name: t(label) });
  return (
    <TextField
      control={form.control}
      name="code"
      kind="code"
      label={t(label)}
      icon={icon}
      autoComplete="off"
      enterKeyHint="done"
      onSubmitEditing={() => void apply()}
      trailing={<Button compact kind="quiet" label={t('pos.apply')} spokenLabel={spokenLabel} busy={isSubmitting} onPress={apply} />}
    />
  );
}
