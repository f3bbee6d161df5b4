import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Choice } from '../Chip';
import { Dropdown } from '../Dropdown';
import { FieldFrame, useField, type FieldProps } from './FieldFrame';

interface Props<T extends FieldValues> extends FieldProps<T> {
  choices: readonly Choice<string>[];
}

/** One of a list. The form holds the choice's value, or '' while there is none. */
export function ChoiceField<T extends FieldValues>({ control, name, choices, ...frame }: Props<T>): ReactElement {
  const { value, onChange, ...problem } = useField({ control, name, rules: { required: !frame.optional && t('common.field.unchosen') } });
  const offered = !value || frame.optional ? [{ value: '', label: t('common.choose') }, ...choices] : choices;
  return (
    <FieldFrame {...frame} {...problem}>
      <Dropdown label={frame.label} choices={offered} value={value ?? ''} onChange={onChange} invalid={!!problem.error} />
    </FieldFrame>
  );
}
