import { buyerProductRecord, type ShopProduct } from '@storefront/core/contract/products';
import { unitPriceFor } from '@storefront/core/rules/money/pricing';
import { supplyOf } from '@storefront/core/rules/orders/shortages';
import type { Api } from '../../http/api';
import { findBuyerCustomer } from '../customers/queries';
import { loadPublishedStore } from '../stores/queries';
import { addProduct, addVariant, adjustStock, hideProduct } from './actions';
import { listCategories, listProducts, loadProduct, withPhotoUrls } from './queries';

export function productRoutes({ handle, backend }: Api): void {
  const shown = (product: ShopProduct): ShopProduct => withPhotoUrls(backend, product);

  handle('GET /stores/:id/products', async call => {
    const page = await listProducts(call, call.query);
    return { ...page, items: page.items.map(shown) };
  });
  handle('GET /stores/:id/products/categories', async call => ({ items: await listCategories(call) }));
  handle('POST /stores/:id/products', call => call.write(tx => addProduct(tx, call.body).then(shown)));
  handle('GET /stores/:id/products/:productId', call => loadProduct(call, call.params.productId).then(shown));
  handle('POST /stores/:id/products/:productId/variants', call =>
    call.write(tx => addVariant(tx, call.params.productId, call.body).then(shown))
  );
  handle('POST /stores/:id/products/:productId/stock', call =>
    call.write(tx => adjustStock(tx, call.params.productId, call.body).then(shown))
  );
  handle('DELETE /stores/:id/products/:productId', call => call.write(tx => hideProduct(tx, call.params.productId)));

  handle('GET /buyer/stores/:id/products', async ({ db, params, query, account }) => {
    const scope = { db, storeId: params.id };
    const { audience } = await loadPublishedStore(scope);
    const customer = await findBuyerCustomer(scope, account);
    const page = await listProducts(scope, { ...query, active: true });
    const items = page.items.map(product =>
      buyerProductRecord.parse({ ...shown(product), price: unitPriceFor(product, audience, customer), inStock: supplyOf(product) > 0 })
    );
    return { ...page, items };
  });
}
