import { useRef, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { InputBox, type InputBoxProps } from '../InputBox';
import { errorText, FieldFrame, type FieldProps } from './FieldFrame';

export type NumericProps<T extends FieldValues> = FieldProps<T> &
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
