import type { Page } from '@storefront/core/contract/common';
import type { ShopCoupon } from '@storefront/core/contract/coupons';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import { cleanCouponCode } from '@storefront/core/rules/text/codes';
import { found } from '@storefront/core/rules/refusal';
import { matching, pageThrough } from '../../db/lists';
import type { Tables } from '../../db/tables';
import { rowsOf, type Rows } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';

const toCoupon = ({ sortKey, searchText, liveCode, ...row }: Tables['coupons']): ShopCoupon => ({ ...row, active: row.active === 1 });

const liveCoupons = (scope: StoreScope): Rows<'coupons'> => rowsOf(scope, 'coupons').selectAll().where('liveCode', 'is not', null);

export const loadCoupon = async (scope: StoreScope, id: string): Promise<ShopCoupon> =>
  toCoupon(found(await liveCoupons(scope).where('id', '=', id).executeTakeFirst(), 'coupon'));

export async function findCoupon(scope: StoreScope, code: string): Promise<ShopCoupon | undefined> {
  const row = await liveCoupons(scope).where('liveCode', '=', cleanCouponCode(code)).executeTakeFirst();
  return row && toCoupon(row);
}

export function listCoupons(scope: StoreScope, query: QueryOf<'GET /stores/:id/coupons'>): Promise<Page<ShopCoupon>> {
  let rows = liveCoupons(scope).where(matching(query.q));
  if (query.code !== undefined) rows = rows.where('liveCode', '=', cleanCouponCode(query.code));
  return pageThrough(rows, ['sortKey', 'asc'], query, toCoupon);
}
