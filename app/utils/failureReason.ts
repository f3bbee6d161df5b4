import { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { refusals } from '../locales/en/refusals';
import { Unreachable } from '../services/api/transport';
import { InDoubt } from '../services/api/writes';

const isTranslated = (code: string): code is keyof typeof refusals => Object.hasOwn(refusals, code);

/** Why a call failed, in the seller's words. */
export function failureReason(error: unknown): string {
  if (error instanceof InDoubt) return t('common.inDoubt');
  if (error instanceof Unreachable) return t('common.unreachable');
  if (!(error instanceof Refusal) || error.code === 'server_error') return t('common.wentWrong');
  if (isTranslated(error.code)) return t(`refusals.${error.code}`);
  // The message about a field starts with its name in the API, which means nothing to a seller.
  const [problem, ...others] = Object.values(error.details.fields ?? {});
  return problem && others.length === 0 ? problem : error.message;
}

/** Puts a 422's messages beside their fields. False if the form has none of them. */
export function showFieldErrors<T extends FieldValues>(form: UseFormReturn<T>, refusal: Refusal): boolean {
  const shown = Object.entries(refusal.details.fields ?? {}).filter(([name]) => get(form.getValues(), name) !== undefined);
  shown.forEach(([name, message], index) => form.setError(name as Path<T>, { message }, { shouldFocus: index === 0 }));
  return shown.length > 0;
}
