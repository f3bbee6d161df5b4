import type { Api } from '../../http/api';
import { editProduct } from '../products/actions';
import { loadProduct, withPhotoUrls } from '../products/queries';
import { saveCounts } from '../products/stockLedger';
import { writeOffMissing } from './missingUnits';

/** A product's edit is served from here, because its count can change orders. */
export function countRoutes({ handle, backend }: Api): void {
  handle('PATCH /stores/:id/products/:productId', ({ params, body, write }) =>
    write(async tx => {
      const product = await editProduct(tx, params.productId, body);
      const { stock: count, heldInCount = 0 } = body;
      if (count !== undefined) await writeOffMissing(tx, await saveCounts(tx, [{ product, count, heldInCount }], 'count'));
      return withPhotoUrls(backend, await loadProduct(tx, product.id));
    })
  );
}
