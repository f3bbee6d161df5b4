import type { InputOf } from '@storefront/core/contract/endpoints';
import type { ShopProduct } from '@storefront/core/contract/products';
import { filledIn } from '../../hooks/forms/useEditor';

/** A number is null while its field is blank. */
export type ProductDraft = Omit<ShopProduct, 'id' | 'storeId' | 'updatedAt' | 'held' | 'promised' | 'price' | 'stock' | 'lowStockAt'> &
  Record<'price' | 'stock' | 'lowStockAt', number | null> & { heldInCount?: number };

export const BLANK_PRODUCT: ProductDraft = {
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

export const draftOf = (product: ShopProduct): ProductDraft => filledIn(BLANK_PRODUCT, product);

/** The server takes no null for these. Once the form is valid, only `lowStockAt` and a hidden field can be blank or unreadable. */
const numbersOf = ({ price, stock, lowStockAt }: ProductDraft): Pick<ShopProduct, 'price' | 'stock' | 'lowStockAt'> => ({
  price: price ?? 0,
  stock: stock || 0,
  lowStockAt: lowStockAt || 0,
});

type ProductEdit = InputOf<'PATCH /stores/:id/products/:productId'>;

export const newProduct = (draft: ProductDraft): InputOf<'POST /stores/:id/products'> => ({ ...draft, ...numbersOf(draft) });

/** Only what the seller changed. A new count goes with the one that it is meant to replace. */
export function productEdit(draft: ProductDraft, changes: Partial<ProductDraft>, expectedStock: number | null): ProductEdit {
  const numbers = numbersOf(draft);
  const { price, stock, lowStockAt, ...changed } = changes;
  const recounted = stock !== undefined && !draft.madeToOrder && draft.stock !== expectedStock;
  return {
    ...changed,
    ...(price !== undefined && { price: numbers.price }),
    ...(lowStockAt !== undefined && { lowStockAt: numbers.lowStockAt }),
    ...(recounted && { stock: numbers.stock, heldInCount: draft.heldInCount, expectedStock: expectedStock ?? 0 }),
  };
}
