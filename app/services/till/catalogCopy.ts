import type { ReplyOf } from '@storefront/core/contract/endpoints';
import type { TillItem } from '@storefront/core/contract/pos';
import { shelfOf, type Shelf, type SoldCart } from '@storefront/core/rules/till/tillBill';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readSavedTill, saveTill, type TillCopy } from '../../repositories/savedTill';
import { log } from '../../utils/log';
import { oneAtATime } from './oneAtATime';
import type { QueueEntry, SaleQueue } from './saleQueue';
import type { TillScope } from './scope';

export interface IndexedCopy extends TillCopy {
  itemsById: ReadonlyMap<string, TillItem>;
}

interface CopyState {
  copy: IndexedCopy | null;
  /** Why the last refresh failed. */
  error: Error | null;
  /** The copy did not fit on the device, so it lasts only until the app is closed. */
  isUnsaved: boolean;
}

export interface CatalogCopy {
  state: StoreApi<CopyState>;
  load(): Promise<void>;
  /** Fetches what has changed, or everything. Never rejects. */
  refresh(whole?: boolean): Promise<void>;
}

type Changes = ReplyOf<'POST /stores/:id/till'>;

const byName = (a: TillItem, b: TillItem): number => (a.searchText < b.searchText ? -1 : Number(a.searchText > b.searchText));

function indexed(copy: TillCopy): IndexedCopy {
  // Most changes are to stock and keep the order, and checking costs far less than sorting.
  const isSorted = copy.items.every((item, at) => byName(copy.items[at - 1] ?? item, item) <= 0);
  const items = isSorted ? copy.items : [...copy.items].sort(byName);
  return { ...copy, items, itemsById: new Map(items.map(item => [item.id, item])) };
}

function withChanges(before: TillCopy | null, { changedIds, ...changes }: Changes): TillCopy {
  if (!before || !changedIds) return changes;
  const changed = new Set(changedIds);
  function merged<Row extends { id: string }>(rows: Row[], fresh: Row[]): Row[] {
    const byId = new Map(fresh.map(row => [row.id, row]));
    const kept = rows.flatMap(row => (changed.has(row.id) ? (byId.get(row.id) ?? []) : row));
    for (const { id } of kept) byId.delete(id);
    return [...kept, ...byId.values()];
  }
  return {
    ...changes,
    items: merged(before.items, changes.items),
    coupons: merged(before.coupons, changes.coupons),
    giftCards: merged(before.giftCards, changes.giftCards),
    customers: merged(before.customers, changes.customers),
  };
}

/** The queued sales that the copy's figures do not include yet. */
export function uncountedSales(copy: IndexedCopy, entries: QueueEntry[]): SoldCart[] {
  const counted = new Set(copy.counted);
  return entries.flatMap(({ status, sale }) => (status === 'offered' || counted.has(sale.offlineId) ? [] : sale));
}

export const shelfAfter = (copy: IndexedCopy, entries: QueueEntry[]): Shelf => shelfOf(copy, copy.itemsById, uncountedSales(copy, entries));

export function newCatalogCopy({ api, storeId, isOpen }: TillScope, queue: SaleQueue): CatalogCopy {
  const state = createStore<CopyState>(() => ({ copy: null, error: null, isUnsaved: false }));
  let wantsWhole = false;

  async function fetchChanges(whole: boolean): Promise<void> {
    const before = state.getState().copy;
    const { entries } = queue.state.getState();
    const asked = new Set(entries.map(({ sale }) => sale.offlineId));
    const changes = await api.call('POST /stores/:id/till', {
      body: { since: whole ? undefined : before?.cursor, offlineIds: [...asked] },
    });
    if (!isOpen()) return;
    // A sale made during the request may already be counted in the reply, and subtracting it again would be wrong.
    if (queue.state.getState().entries.some(({ sale }) => !asked.has(sale.offlineId))) return fetchChanges(whole);

    const copy = withChanges(before, changes);
    state.setState({ copy: indexed(copy), error: null });
    const isUnsaved = await saveTill(storeId, copy, changes.changedIds).then(
      () => false,
      () => true
    );
    state.setState({ isUnsaved });
    await queue.release(entries.flatMap(({ status, sale }) => (status === 'synced' ? sale : [])));
  }

  const catchUp = oneAtATime(async () => {
    const whole = wantsWhole;
    wantsWhole = false;
    try {
      if (isOpen()) await fetchChanges(whole);
    } catch (error) {
      wantsWhole ||= whole;
      state.setState({ error: error as Error });
    }
  });

  return {
    state,
    async load() {
      const saved = await readSavedTill(storeId).catch(error => log.warn("The till's saved copy could not be read", error));
      if (saved) state.setState({ copy: indexed(saved) });
    },
    refresh(whole = false) {
      wantsWhole ||= whole;
      return catchUp();
    },
  };
}
