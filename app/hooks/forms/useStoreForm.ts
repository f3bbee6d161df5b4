import type { ShopStore } from '@storefront/core/contract/stores';
import type { Refusal } from '@storefront/core/rules/refusal';
import type { FieldValues, Path } from 'react-hook-form';
import { useShop } from '../../contexts/shop';
import { failureReason, showFieldErrors } from '../../utils/failureReason';
import { useLatest } from '../data/useRead';
import { useStoreEdit } from '../data/useStoreEdit';
import type { Write } from '../data/useWrite';
import { useRecordForm, type RecordForm, type RecordOptions } from './useRecordForm';

interface Options<T> extends RecordOptions<T> {
  /** The field that shows each refusal, by the refusal's code. */
  refusalFields?: Partial<Record<Refusal['code'], Path<T> | 'root'>>;
}

type StoreForm<T extends FieldValues> = RecordForm<T> & { save: Write<'PATCH /stores/:id'> };

/** A form over some of the store's settings, and the write that saves them and shows a refusal beside its field. */
export function useStoreForm<T extends FieldValues>(valuesOf: (store: ShopStore) => T, options?: Options<T>): StoreForm<T> {
  const record = useRecordForm(valuesOf(useShop()), { latest: useLatest('GET /stores/:id', {}, valuesOf), ...options });
  const save = useStoreEdit(refusal => {
    const field = options?.refusalFields?.[refusal.code];
    if (!field) return showFieldErrors(record.form, refusal);
    record.form.setError(field, { message: failureReason(refusal) });
    return true;
  });
  return { ...record, save };
}
