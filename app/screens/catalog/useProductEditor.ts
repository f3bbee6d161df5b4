import type { ShopProduct } from '@storefront/core/contract/products';
import type { Refusal } from '@storefront/core/rules/refusal';
import { stockFromCount } from '@storefront/core/rules/till/stockCounts';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useEditorExit } from '../../hooks/forms/useEditorExit';
import { useRecordForm, type RecordForm } from '../../hooks/forms/useRecordForm';
import { useLatest } from '../../hooks/data/useRead';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';
import type { RoutePart } from '../../services/api/reads';
import { showFieldErrors } from '../../utils/formErrors';

/** A number is null while its field is blank. */
export type ProductDraft = Omit<ShopProduct, 'id' | 'storeId' | 'updatedAt' | 'held' | 'promised' | 'price' | 'stock' | 'lowStockAt'> &
  Record<'price' | 'stock' | 'lowStockAt', number | null> & { heldInCount?: number };

const BLANK: ProductDraft = {
  name: '',
  description: '',
  photos: [],
  price: null,
  wholesalePrice: null,
  taxRateId: null,
  category: '',
  family: '',
  variant: '',
  sku: '',
  barcode: '',
  stock: null,
  madeToOrder: false,
  noticeMinutes: null,
  lowStockAt: null,
  shippable: false,
  weightGrams: null,
  active: true,
};

const refresh: RoutePart[] = ['/products', '/summary'];

function draftOf({ id, storeId, updatedAt, held, promised, ...product }: ShopProduct): ProductDraft {
  return {
    ...product,
    category: product.category ?? '',
    family: product.family ?? '',
    variant: product.variant ?? '',
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
  };
}

/** The server takes no null for these. Once the form is valid, only `lowStockAt` and a hidden field can be blank or unreadable. */
const numbersOf = ({ price, stock, lowStockAt }: ProductDraft): Pick<ShopProduct, 'price' | 'stock' | 'lowStockAt'> => ({
  price: price ?? 0,
  stock: stock || 0,
  lowStockAt: lowStockAt || 0,
});

interface ProductEditor {
  form: RecordForm<ProductDraft>['form'];
  leaveDialog: ReactElement;
  saving: WriteProgress;
  save: () => void;
  /** The stock that the typed count gives, or null while the count is untouched. */
  typedStock: number | null;
  /** The count that the seller's new one was meant to replace, once the server has said that it is out of date. */
  staleCount: number | null;
  saveOverStale: (count: number) => void;
  deleting: WriteProgress;
  remove: () => void;
}

export function useProductEditor(product: ShopProduct | undefined, reread: () => Promise<void>, uploading: boolean): ProductEditor {
  const params = { productId: product?.id ?? '' };
  const latest = useLatest('GET /stores/:id/products/:productId', product && { params }, draftOf);
  const { form, seen, changes } = useRecordForm(product ? draftOf(product) : BLANK, { latest, unasked: ['stock'] });
  const exit = useEditorExit(form.formState.isDirty || uploading);
  const [staleCount, setStaleCount] = useState<number | null>(null);

  const [count, heldInCount, madeToOrder] = useWatch({ control: form.control, name: ['stock', 'heldInCount', 'madeToOrder'] });

  const onDone = (): void => exit.finish(t('common.saved'));
  const onRefused = (refusal: Refusal): boolean => {
    if (refusal.code !== 'stock_changed') return showFieldErrors(form, refusal);
    void reread().then(() => setStaleCount(seen().stock));
    return true;
  };
  const add = useWrite('POST /stores/:id/products', { refresh, onDone, onRefused });
  const edit = useWrite('PATCH /stores/:id/products/:productId', { refresh, onDone, onRefused });
  const deleting = useWrite('DELETE /stores/:id/products/:productId', { refresh, onDone: () => exit.finish(t('catalog.editor.deleted')) });

  function send(draft: ProductDraft, expectedStock: number | null): Promise<unknown> {
    const numbers = numbersOf(draft);
    if (!product) return add.run({ body: { ...draft, ...numbers } });
    const { price, stock, lowStockAt, ...changed } = changes();
    const recounted = stock !== undefined && !draft.madeToOrder && draft.stock !== expectedStock;
    const body = {
      ...changed,
      ...(price !== undefined && { price: numbers.price }),
      ...(lowStockAt !== undefined && { lowStockAt: numbers.lowStockAt }),
      ...(recounted && { stock: numbers.stock, heldInCount: draft.heldInCount, expectedStock: expectedStock ?? 0 }),
    };
    return edit.run({ params, body });
  }

  return {
    form,
    leaveDialog: exit.dialog,
    saving: product ? edit : add,
    save: form.handleSubmit(draft => send(draft, seen().stock)),
    typedStock: madeToOrder || count === null || count === seen().stock ? null : stockFromCount(count, heldInCount),
    staleCount,
    saveOverStale: stock =>
      void form.handleSubmit(draft => send(stock === product?.stock ? { ...draft, stock } : draft, product?.stock ?? null))(),
    deleting,
    remove: () => void deleting.run({ params }),
  };
}
