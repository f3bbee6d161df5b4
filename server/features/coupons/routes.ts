import type { Api } from '../../http/api';
import { addCoupon, deleteCoupon, editCoupon } from './actions';
import { listCoupons, loadCoupon } from './queries';

export function couponRoutes({ handle }: Api): void {
  handle('GET /stores/:id/coupons', call => listCoupons(call, call.query));
  handle('POST /stores/:id/coupons', call => call.write(tx => addCoupon(tx, call.body)));
  handle('GET /stores/:id/coupons/:couponId', call => loadCoupon(call, call.params.couponId));
  handle('PATCH /stores/:id/coupons/:couponId', call => call.write(tx => editCoupon(tx, call.params.couponId, call.body)));
  handle('DELETE /stores/:id/coupons/:couponId', call => call.write(tx => deleteCoupon(tx, call.params.couponId)));
}
