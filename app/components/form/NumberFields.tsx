import { LIMITS } from '@storefront/core/rules/limits';
import { amountAsText, minorDigits, plainDigits, readAmount } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import { useRef, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useShop } from '../../contexts/shop';
import { InputBox, type InputBoxProps } from '../InputBox';
import { errorText, FieldFrame, type FieldProps } from './FieldFrame';

type NumericProps<T extends FieldValues> = FieldProps<T> &
  Omit<InputBoxProps, 'value' | 'ref' | 'onChangeText'> & {
    /** Returns what is wrong with the number, if anything. */
    check?: (value: number, typed: string) => string | undefined;
  };

interface Notation {
  /** The number that a text means, or a message that says why it means none. */
  read: (text: string) => number | string;
  write: (value: number) => string;
}

/** Keeps the text as typed, and gives the form a number: null while it is blank, NaN while it cannot be read. */
export function NumericField<T extends FieldValues>(props: NumericProps<T> & Notation): ReactElement {
  const { control, name, label, hint, optional, check, read, write, ...input } = props;
  const [typed, setTyped] = useState('');
  // The form validates within `onChange`, before the new text has been rendered.
  const lastTyped = useRef('');

  const valueOf = (text: string): number | null => {
    if (text.trim() === '') return null;
    const reading = read(text);
    return typeof reading === 'number' ? reading : NaN;
  };
  const textOf = (value: number | null | undefined, text: string): string => {
    if (Object.is(valueOf(text), value)) return text;
    return typeof value === 'number' && !Number.isNaN(value) ? write(value) : '';
  };
  const validate = (value: number | null | undefined): string | undefined => {
    const text = textOf(value, lastTyped.current);
    if (optional && (value ?? null) === null) return undefined;
    const reading = read(text);
    return typeof reading === 'string' ? reading : check?.(reading, text);
  };
  const { field, fieldState, formState } = useController({ control, name, rules: { validate } });
  const error = errorText(fieldState.error, value => write(Number(value)));

  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error} attempt={formState.submitCount}>
      <InputBox
        aria-label={label}
        {...input}
        ref={field.ref}
        value={textOf(field.value, typed)}
        invalid={fieldState.invalid}
        onChangeText={text => {
          lastTyped.current = text;
          setTyped(text);
          field.onChange(valueOf(text));
        }}
        onBlur={field.onBlur}
      />
    </FieldFrame>
  );
}

type WholeProps<T extends FieldValues> = NumericProps<T> & { least?: number; most: number };

/** The form holds a number, or null while the field is blank. */
export function WholeNumberField<T extends FieldValues>({ least = 0, most, ...field }: WholeProps<T>): ReactElement {
  const read = (text: string): number | string => {
    const typed = plainDigits(text).replace(/\s/g, '').toLowerCase();
    // People type the unit too, as in "10%" or "500 g".
    const digits = field.unit && typed.endsWith(field.unit) ? typed.slice(0, -field.unit.length) : typed;
    if (digits === '') return t('common.field.required');
    if (field.unit && /^[\d.,]+\p{L}+$/u.test(digits)) return t('common.field.otherUnit', { unit: field.unit });
    if (!/^-?\d+$/.test(digits)) return t('common.field.notWhole');
    const value = Number(digits);
    if (value < least) return t('common.field.tooSmall', { least });
    return value > most ? t('common.field.tooLarge', { most }) : value;
  };
  return <NumericField inputMode="numeric" {...field} read={read} write={String} />;
}

/** How long a service takes, in minutes. */
export function DurationField<T extends FieldValues>(field: Omit<FieldProps<T>, 'label'>): ReactElement {
  const range = { least: LIMITS.minDuration, most: LIMITS.maxDuration };
  return <WholeNumberField label={t('services.duration')} unit={t('services.minutesUnit')} {...range} {...field} />;
}

type AmountProps<T extends FieldValues> = NumericProps<T> & { aboveZero?: boolean };

/** Money in the store's currency. The form holds minor units, or null while the field is blank. */
export function AmountField<T extends FieldValues>(props: AmountProps<T>): ReactElement {
  return <CurrencyAmountField {...props} currency={useShop().currency} />;
}

/** The same before there is a store. */
export function CurrencyAmountField<T extends FieldValues>(props: AmountProps<T> & { currency: string }): ReactElement {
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
