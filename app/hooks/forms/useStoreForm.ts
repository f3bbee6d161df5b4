import type { ShopStore } from '@storefront/core/contract/stores';
import type { FieldValues } from 'react-hook-form';
import { useShop } from '../../contexts/shop';
import { useLatest } from '../data/useRead';
import { useRecordForm, type RecordForm, type RecordOptions } from './useRecordForm';

/** A form over some of the store's settings. */
export function useStoreForm<T extends FieldValues>(valuesOf: (store: ShopStore) => T, options?: RecordOptions<T>): RecordForm<T> {
  return useRecordForm(valuesOf(useShop()), { latest: useLatest('GET /stores/:id', {}, valuesOf), ...options });
}
