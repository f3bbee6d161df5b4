import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopService, WeeklyHours } from '@storefront/core/contract/services';
import { listedAs, type Listed } from '../../db/lists';
import type { StoreTx } from '../../store/storeWriter';
import { requireStoreRate } from '../stores/queries';
import { loadService } from './queries';

export const listedService = ({ id, name }: Pick<ShopService, 'id' | 'name'>): Listed => listedAs(id, name, [], [name]);

const DEFAULTS = { description: '', bufferMin: 0, taxRateId: null, active: true };

const withIds = (tx: StoreTx, serviceId: string, slots: WeeklyHours[]): ShopService['slots'] =>
  slots.map(slot => ({ id: tx.newId(), serviceId, ...slot }));

async function saveService(tx: StoreTx, service: ShopService): Promise<ShopService> {
  await requireStoreRate(tx, service.taxRateId);
  const { id, storeId, ...fields } = service;
  const editable = {
    ...fields,
    ...listedService(service),
    slots: JSON.stringify(service.slots),
    active: Number(service.active),
  };
  await tx.db
    .insertInto('services')
    .values({ id, storeId, ...editable, deleted: 0 })
    .onConflict(clash => clash.column('id').doUpdateSet(editable))
    .execute();
  tx.emit({ type: 'service.changed', recordId: id });
  return service;
}

export function addService(tx: StoreTx, body: BodyOf<'POST /stores/:id/services'>): Promise<ShopService> {
  const id = tx.newId();
  return saveService(tx, { id, storeId: tx.storeId, ...DEFAULTS, ...body, slots: withIds(tx, id, body.slots) });
}

export async function editService(
  tx: StoreTx,
  id: string,
  body: BodyOf<'PATCH /stores/:id/services/:serviceId'>,
  requireBookingsStillFit: (tx: StoreTx, service: ShopService) => Promise<void>
): Promise<ShopService> {
  const before = await loadService(tx, id);
  const service = { ...before, ...body, slots: body.slots ? withIds(tx, id, body.slots) : before.slots };
  if (service.capacity < before.capacity || service.bufferMin > before.bufferMin) await requireBookingsStillFit(tx, service);
  return saveService(tx, service);
}

export async function hideService(tx: StoreTx, id: string): Promise<void> {
  await loadService(tx, id);
  await tx.db.updateTable('services').set({ deleted: 1 }).where('id', '=', id).execute();
  tx.emit({ type: 'service.changed', recordId: id });
}
