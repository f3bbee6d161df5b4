import { amountAsText, minorDigits, readAmount } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useShop } from '../../contexts/shop';
import { NumericField, type NumericProps } from './NumericField';

type Props<T extends FieldValues> = NumericProps<T> & { aboveZero?: boolean };

/** Money in the store's currency. The form holds minor units, or null while the field is blank. */
export function AmountField<T extends FieldValues>(props: Props<T>): ReactElement {
  return <CurrencyAmountField {...props} currency={useShop().currency} />;
}

/** The same before there is a store. */
export function CurrencyAmountField<T extends FieldValues>(props: Props<T> & { currency: string }): ReactElement {
  const { currency, aboveZero, ...field } = props;
  const read = (text: string): number | string => {
    const { amount, problem } = readAmount(text, currency);
    if (aboveZero && amount === 0) return t('common.amount.zero');
    return problem ? t(`common.amount.${problem}`, { currency, example: (1250).toFixed(minorDigits(currency)) }) : amount;
  };
  return <NumericField inputMode="decimal" unit={currency} {...field} read={read} write={amount => amountAsText(amount, currency)} />;
}

/** The `check` of a field that takes some or all of a sum. */
export const partOf =
  (most: number, money: (amount: number) => string) =>
  (amount: number): string | undefined =>
    amount === 0 || amount > most ? t('orderChanges.upTo', { most: money(most) }) : undefined;
