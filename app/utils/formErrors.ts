import type { Refusal } from '@storefront/core/rules/refusal';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

/** Puts a 422's messages beside their fields. False if the form has none of them. */
export function showFieldErrors<T extends FieldValues>(form: UseFormReturn<T>, refusal: Refusal): boolean {
  const shown = Object.entries(refusal.details.fields ?? {}).filter(([name]) => get(form.getValues(), name) !== undefined);
  shown.forEach(([name, message], index) => form.setError(name as Path<T>, { message }, { shouldFocus: index === 0 }));
  return shown.length > 0;
}
