import { LIMITS } from '@storefront/core/rules/limits';
import { isEmail } from '@storefront/core/rules/text/email';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { InputBox, type InputBoxProps } from '../InputBox';
import { errorText, FieldFrame, type FieldProps } from './FieldFrame';

const KINDS = {
  text: { most: LIMITS.name, input: {} },
  note: { most: LIMITS.note, input: { multiline: true } },
  code: { most: LIMITS.code, input: { autoCapitalize: 'characters', autoCorrect: false } },
  phone: { most: LIMITS.phone, input: { inputMode: 'tel' } },
  link: { most: LIMITS.link, input: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } },
  email: { most: LIMITS.email, input: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } },
} satisfies Record<string, { most: number; input: InputBoxProps }>;

interface Props<T extends FieldValues> extends FieldProps<T>, Omit<InputBoxProps, 'value' | 'ref'> {
  /** Sets the keypad and the length limit. */
  kind?: keyof typeof KINDS;
  most?: number;
  /** Returns what is wrong with the trimmed text, if anything. */
  check?: (text: string) => string | undefined;
  /** Shown as an error, though it does not stop the form from being sent. */
  problem?: string;
}

export function TextField<T extends FieldValues>(props: Props<T>): ReactElement {
  const { control, name, label, hint, optional, kind = 'text', most = KINDS[kind].most, check, problem, ...input } = props;
  const validate = (value: string | null | undefined): string | undefined => {
    const text = value?.trim() ?? '';
    if (text === '') return optional ? undefined : t('common.field.required');
    if (text.length > most) return t('common.field.tooLong', { most });
    if (kind === 'email' && !isEmail(text)) return t('common.field.notEmail');
    return check?.(text);
  };
  const { field, fieldState, formState } = useController({ control, name, rules: { validate } });
  const error = errorText(fieldState.error) ?? problem;

  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error} attempt={formState.submitCount}>
      <InputBox
        aria-label={label}
        onBlur={field.onBlur}
        {...KINDS[kind].input}
        {...input}
        ref={field.ref}
        value={field.value ?? ''}
        invalid={fieldState.invalid || !!problem}
        onChangeText={text => {
          field.onChange(text);
          input.onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}
