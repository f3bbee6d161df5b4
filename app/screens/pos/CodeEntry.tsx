import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { InputBox } from '../../components/InputBox';
import { useFormats } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import type { CodeField } from '../../services/till/counter';
import { AppliedRow } from './AppliedRow';
import type { BilledCart } from './useBill';
import { useTypedCodes } from './useTypedCodes';

const KINDS = {
  couponCode: { label: 'pos.coupon', icon: 'local-offer' },
  giftCardCode: { label: 'sums.giftCard', icon: 'card-giftcard' },
} as const;

/** The field for a coupon or a gift card. A code that does not apply stays in the field, with the reason. */
export function CodeEntry({ field, cart, shelf, bill, autoFocus }: BilledCart & { field: CodeField; autoFocus?: boolean }): ReactElement {
  const { money } = useFormats();
  const { counter } = useTill();
  const codes = useTypedCodes();
  const typed = useStore(counter.state, state => state.typedCodes[field]);
  const { label, icon } = KINDS[field];
  const applied = cart[field];
  const apply = (): void => void codes.apply(field);

  const row = { icon, onRemove: () => counter.edit({ [field]: null }) };
  if (applied !== null && field === 'couponCode') {
    return <AppliedRow {...row} title={t('sums.coupon', { code: applied })} detail={bill.discount > 0 && money(-bill.discount)} />;
  }
  if (applied !== null) {
    const balance = t('pos.balance', { amount: money(shelf.giftBalance(applied)) });
    return <AppliedRow {...row} title={t('pos.giftCardNamed', { ending: applied.slice(-4) })} detail={balance} />;
  }
  const spokenLabel = t('pos.applyNamed', { name: t(label) });
  return (
    <FieldFrame label={t(label)} error={typed?.refusal} attempt={typed}>
      <InputBox
        aria-label={t(label)}
        icon={icon}
        autoFocus={autoFocus}
        value={typed?.text ?? ''}
        invalid={!!typed?.refusal}
        maxLength={LIMITS.code}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={text => codes.type(field, text)}
        onSubmitEditing={apply}
        trailing={<Button compact kind="quiet" label={t('pos.apply')} spokenLabel={spokenLabel} busy={codes.isApplying} onPress={apply} />}
      />
    </FieldFrame>
  );
}
