import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
  type UseControllerProps,
} from 'react-hook-form';
import { Copy, Hint, Label } from '../Copy';
import { useRevealed } from '../FormScroll';
import { Stack } from '../Stack';

export interface FieldProps<T extends FieldValues> {
  control: Control<T>;
  name: Path<T>;
  label: string;
  hint?: string;
  /** A field must be filled in unless it is marked optional. */
  optional?: boolean;
}

/** A field's error. Where another device changed the field too, it names that value, as `write` words it. */
export function errorText(error: FieldError | undefined, write: (value: string) => string = String): string | undefined {
  const theirs = error?.types?.theirs;
  return theirs ? t('common.clash.fieldTo', { value: write(String(theirs)) }) : error?.message;
}

type BoundField<Value> = Pick<Props, 'error' | 'attempt'> & { value: Value; onChange: ControllerRenderProps['onChange'] };

/** A form's field, as the props of a control and of its frame. */
export function useField<T extends FieldValues, Name extends Path<T>>(named: UseControllerProps<T, Name>): BoundField<PathValue<T, Name>> {
  const { field, fieldState, formState } = useController(named);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message, attempt: formState.submitCount };
}

interface Props {
  label: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  /** Changes with each try to save, which brings an error that still stands back into view. */
  attempt?: unknown;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, optional, error, attempt, children }: Props): ReactElement {
  return (
    <Stack ref={useRevealed(error, attempt)} gap="xs">
      <Label>{optional ? t('common.optional', { label }) : label}</Label>
      {children}
      {!!error && (
        <Copy role="alert" variant="small" color="danger">
          {error}
        </Copy>
      )}
      {!error && !!hint && <Hint>{hint}</Hint>}
    </Stack>
  );
}
