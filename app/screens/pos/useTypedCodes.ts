import { cleanCouponCode, cleanGiftCardCode } from '@storefront/core/rules/text/codes';
import { useState } from 'react';
import { useFormats, useShop } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { useOnline } from '../../hooks/data/useOnline';
import { shelfAfter } from '../../services/till/catalogCopy';
import type { CodeField } from '../../services/till/counter';
import { codeRefusal } from '../../utils/sumWords';
import { billNow } from './useBill';

const CLEANERS = { couponCode: cleanCouponCode, giftCardCode: cleanGiftCardCode };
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
    const code = CLEANERS[field](text);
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
