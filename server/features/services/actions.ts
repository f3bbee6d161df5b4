import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopService, WeeklyHours } from '@storefront/core/contract/services';
import { listedAs, type Listed } from '../../db/lists';
import { asStored, changeRecord, saveRecord } from '../../store/records';
import type { StoreTx } from '../../store/storeWriter';
import { requireStoreRate } from '../stores/queries';
import { loadService } from './queries';

export const listedService = ({ id, name }: Pick<ShopService, 'id' | 'name'>): Listed => listedAs(id, name, [], [name]);

const DEFAULTS = { description: '', bufferMin: 0, taxRateId: null, active: true };

/** A slot that has no id yet is given one. */
export async function saveService(tx: StoreTx, draft: Omit<ShopService, 'slots'> & { slots: WeeklyHours[] }): Promise<ShopService> {
  await requireStoreRate(tx, draft.taxRateId);
  const service = { ...draft, slots: draft.slots.map(slot => ({ id: tx.newId(), serviceId: draft.id, ...slot })) };
  await saveRecord(tx, 'services', { ...asStored(service), ...listedService(service), deleted: 0 });
  return service;
}

export const addService = (tx: StoreTx, body: BodyOf<'POST /stores/:id/services'>): Promise<ShopService> =>
  saveService(tx, { id: tx.newId(), storeId: tx.storeId, ...DEFAULTS, ...body });

export async function hideService(tx: StoreTx, id: string): Promise<void> {
  await loadService(tx, id);
  await changeRecord(tx, 'services', id, { deleted: 1 });
}
