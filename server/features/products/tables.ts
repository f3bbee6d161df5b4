import type { ShopProduct, StockMove } from '@storefront/core/contract/products';
import type { Listed } from '../../db/lists';

export interface ProductTables {
  /** `photos` is a JSON list of paths. The routes put the server's address before them. */
  products: Omit<ShopProduct, 'photos' | 'shippable' | 'active'> &
    Listed & { photos: string; shippable: number; active: number; deleted: number; barcodeKey: string | null };
  /** The stock ledger. */
  stockMoves: Omit<StockMove, 'id' | 'orderNumber'> & { storeId: string; productId: string; seq: number };
}
