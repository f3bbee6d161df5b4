// The till keeps every active product on the device. Catalog shows those until the server answers, and while it cannot.
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { TillItem } from '@storefront/core/contract/pos';
import type { ShopProduct } from '@storefront/core/contract/products';
import { categoriesOf, inCategory } from '@storefront/core/rules/catalog/families';
import { isLowStock } from '@storefront/core/rules/orders/shortages';
import { searchItems } from '@storefront/core/rules/till/tillSearch';
import { useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useTill } from '../../contexts/till';
import { useOnline } from '../../hooks/data/useOnline';
import { usePagedList, type PagedRead } from '../../hooks/data/usePagedList';
import { useRead } from '../../hooks/data/useRead';
import { shelfAfter } from '../../services/till/catalogCopy';

const ROWS_PER_PAGE = 50;

export type ListedProduct = Pick<ShopProduct, (keyof TillItem & keyof ShopProduct) | 'photos' | 'held' | 'promised' | 'active'>;

/** What the device holds is drawn before the server is asked. */
const useIsDrawn = (): boolean => useDeferredValue(true, false);

export function useCategoryNames(): string[] {
  const answered = useRead('GET /stores/:id/products/categories', { enabled: useIsDrawn() }).data?.items;
  const isCurrent = useOnline() && answered !== undefined;
  const items = useStore(useTill().catalog.state, ({ copy }) => (isCurrent ? undefined : copy?.items));
  return useMemo(() => (items ? categoriesOf(items) : (answered ?? [])), [answered, items]);
}

export function useCatalogProducts(query: Partial<QueryOf<'GET /stores/:id/products'>>): PagedRead<ListedProduct> {
  const { q = '', category, lowStock, active } = query;
  const { catalog, queue } = useTill();
  const online = useOnline();
  const list = usePagedList('GET /stores/:id/products', { query, enabled: useIsDrawn() });
  const usesCopy = active !== false && (!online || !list.data);
  const copy = useStore(catalog.state, state => (usesCopy ? state.copy : null));
  const entries = useStore(queue.state, state => (usesCopy ? state.entries : null));
  const [most, setMost] = useState(ROWS_PER_PAGE);

  const onDevice = useMemo(() => {
    if (!copy || !entries) return undefined;
    const shelf = shelfAfter(copy, entries);
    const saved = new Map(list.data?.map(product => [product.id, product]));
    const data: ListedProduct[] = [];
    for (const item of searchItems(inCategory(copy.items, category), q)) {
      if (data.length === most) return { data, hasMore: true };
      const { held = 0, promised = 0 } = saved.get(item.id) ?? {};
      const counts = { stock: shelf.stockOf(item) ?? 0, held, promised };
      const product = { ...item, ...counts, photos: item.photo ? [item.photo] : [], active: true };
      if (item.stock !== null && (!lowStock || isLowStock(product))) data.push(product);
    }
    const inactive = q ? [] : [...saved.values()].filter(product => !product.active && !copy.itemsById.has(product.id));
    return { data: [...data, ...inactive], hasMore: false };
  }, [copy, entries, list.data, q, category, lowStock, most]);

  if (!onDevice || (online && onDevice.data.length === 0)) return list;
  return { ...list, ...onDevice, loadMore: () => onDevice.hasMore && setMost(most + ROWS_PER_PAGE) };
}
