import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './FieldFrame';

export function SwitchField<T extends FieldValues>({ control, name, label, hint }: Omit<FieldProps<T>, 'optional'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} value={Boolean(field.value)} onChange={field.onChange} />;
}
