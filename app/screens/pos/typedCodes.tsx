// A coupon or a gift card at the till, from its field into the cart.
import { LIMITS } from '@storefront/core/rules/limits';
import { cleanCouponCode, cleanGiftCardCode } from '@storefront/core/rules/text/codes';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { InputBox } from '../../components/InputBox';
import { useFormats, useShop } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { useOnline } from '../../hooks/data/useOnline';
import { shelfAfter } from '../../services/till/catalogCopy';
import type { CodeField } from '../../services/till/counter';
import { codeRefusal } from '../../utils/sumWords';
import { AppliedRow } from './AppliedRow';
import { billNow, type BilledCart } from './useBill';

const KINDS = {
  couponCode: { label: 'pos.coupon', icon: 'local-offer', clean: cleanCouponCode },
  giftCardCode: { label: 'sums.giftCard', icon: 'card-giftcard', clean: cleanGiftCardCode },
} as const;
const REFRESH_PATIENCE_MS = 3000;

interface TypedCodes {
  isApplying: boolean;
  type(field: CodeField, text: string, refusal?: string): void;
  /** Moves what is typed into the cart. False if a code was refused: it then stays in its field, with the reason. */
  apply(...fields: CodeField[]): Promise<boolean>;
}

export function useTypedCodes(): TypedCodes {
  const store = useShop();
  const { money } = useFormats();
  const online = useOnline();
  const { counter, catalog, queue } = useTill();
  const [isApplying, setIsApplying] = useState(false);
  const typedIn = (field: CodeField): string => counter.state.getState().typedCodes[field]?.text ?? '';
  const type: TypedCodes['type'] = (field, text, refusal) =>
    counter.state.setState(({ typedCodes }) => ({ typedCodes: { ...typedCodes, [field]: { text, refusal } } }));

  function refusalOf(field: CodeField, code: string): string | undefined {
    const { copy } = catalog.state.getState();
    if (!copy) return;
    const tried = { ...counter.state.getState().cart, couponCode: null, giftCardCode: null, [field]: code };
    for (const problem of billNow(tried, shelfAfter(copy, queue.state.getState().entries), store).problems) {
      if (!('id' in problem) && problem.code !== 'too_large') return codeRefusal(problem, money);
    }
  }

  async function applyOne(field: CodeField): Promise<boolean> {
    const text = typedIn(field);
    const code = KINDS[field].clean(text);
    if (code === '') return true;
    // The coupon or card may have been made a moment ago.
    if (online && refusalOf(field, code)) {
      setIsApplying(true);
      await Promise.race([catalog.refresh(), new Promise(resolve => setTimeout(resolve, REFRESH_PATIENCE_MS))]);
      setIsApplying(false);
      if (typedIn(field) !== text) return false;
    }
    const refusal = refusalOf(field, code);
    if (!refusal) counter.edit({ [field]: code });
    type(field, refusal ? text : '', refusal);
    return !refusal;
  }

  return { isApplying, type, apply: async (...fields) => (await Promise.all(fields.map(applyOne))).every(Boolean) };
}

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
    const discount = bill.discount > 0 && t('orders.minus', { amount: money(bill.discount) });
    return <AppliedRow {...row} title={t('sums.coupon', { code: applied })} detail={discount} />;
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
