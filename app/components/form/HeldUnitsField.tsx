import { stockFromCount } from '@storefront/core/rules/till/stockCounts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useField, type FieldProps } from './FieldFrame';
import { LabelledChips } from './LabelledChips';

interface Props<T extends FieldValues> extends Pick<FieldProps<T>, 'control' | 'name'> {
  held: number;
  /** What was typed as the count. */
  count: number | null | undefined;
}

function Question<T extends FieldValues>({ control, name, held, count }: Props<T>): ReactElement {
  // If the number of held units has changed since the seller answered, they must answer again.
  const isAnswer = (value: unknown): boolean => value === 0 || value === held;
  const validate = (value: unknown): string | undefined => (isAnswer(value) ? undefined : t('common.field.unchosen'));
  const field = useField({ control, name, shouldUnregister: true, rules: { validate } });
  const choices = [
    { value: held, label: t('catalog.held.included') },
    { value: 0, label: t('catalog.held.apart') },
  ];

  function outcome(): string | undefined {
    if (typeof count !== 'number' || Number.isNaN(count) || !isAnswer(field.value)) return;
    if (count < field.value) return t('catalog.held.tooFew', { count: field.value - count });
    return t('catalog.held.sellable', { count: stockFromCount(count, field.value) });
  }
  return <LabelledChips<number> {...field} label={t('catalog.held.question', { count: held })} hint={outcome()} choices={choices} />;
}

/**
 * Asks whether a count includes what open orders hold, with no preset answer. The form holds how many held units
 * the count includes, for `stockFromCount`, and nothing while none are held.
 */
export function HeldUnitsField<T extends FieldValues>(props: Props<T>): ReactElement | null {
  return props.held > 0 ? <Question {...props} /> : null;
}
