import type { Refusal } from '@storefront/core/rules/refusal';
import { useServices } from '../../contexts/services';
import { readKey } from '../../services/api/reads';
import { useWrite, type Write } from './useWrite';

/** Edits the store, and shows the answer on every screen at once. */
export function useStoreEdit(onRefused?: (refusal: Refusal) => boolean): Write<'PATCH /stores/:id'> {
  const { cache } = useServices();
  return useWrite('PATCH /stores/:id', { onRefused, onDone: store => void cache.setQueryData(readKey('GET /stores/:id'), store) });
}
