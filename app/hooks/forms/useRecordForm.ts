import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

interface RecordForm<T extends FieldValues> {
  form: UseFormReturn<T>;
  /** Each field as the seller last saw it before changing it. */
  seen: () => T;
  /** The fields that the seller has changed. Sending only these never undoes a change made elsewhere. */
  changes: () => Partial<T>;
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export const changedFields = <T extends object>(before: T, after: T): Partial<T> =>
  Object.fromEntries(Object.entries(after).filter(([field, value]) => !same(value, before[field as keyof T]))) as Partial<T>;

/** A form over a live record. Fields that the seller has not changed follow the server, and the rest keep what was typed. */
export function useRecordForm<T extends FieldValues>(record: T): RecordForm<T> {
  const form = useForm<T>({ defaultValues: record as DefaultValues<T> });
  const seen = useRef(record);
  const fields = Object.keys(record) as Path<T>[];
  const isChanged = (field: Path<T>): boolean => !same(form.getValues(field), seen.current[field]);

  useEffect(() => {
    for (const field of fields.filter(each => !isChanged(each) && !same(record[each], seen.current[each]))) {
      seen.current = { ...seen.current, [field]: record[field] };
      form.resetField(field, { defaultValue: record[field] });
    }
  });

  return {
    form,
    seen: () => seen.current,
    changes: () => changedFields(seen.current, form.getValues()),
  };
}
