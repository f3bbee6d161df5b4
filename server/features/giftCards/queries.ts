import type { SelectQueryBuilder } from 'kysely';
import type { Page } from '@storefront/core/contract/common';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { cleanGiftCardCode } from '@storefront/core/rules/codes';
import { found } from '@storefront/core/rules/refusal';
import { matching, pageThrough } from '../../db/lists';
import type { Tables } from '../../db/tables';
import type { StoreScope } from '../stores/storeWriter';

function toGiftCard({ sortKey, searchText, voided, ...row }: Tables['giftCards']): ShopGiftCard {
  if (voided) return { ...row, status: 'void' };
  return { ...row, status: row.balance === 0 ? 'depleted' : 'active' };
}

const storeCards = ({ db, storeId }: StoreScope): SelectQueryBuilder<Tables, 'giftCards', Tables['giftCards']> =>
  db.selectFrom('giftCards').selectAll().where('storeId', '=', storeId);

export const loadGiftCard = async (scope: StoreScope, id: string): Promise<ShopGiftCard> =>
  toGiftCard(found(await storeCards(scope).where('id', '=', id).executeTakeFirst(), 'gift card'));

export async function findGiftCard(scope: StoreScope, code: string): Promise<ShopGiftCard | undefined> {
  const row = await storeCards(scope).where('code', '=', cleanGiftCardCode(code)).executeTakeFirst();
  return row && toGiftCard(row);
}

export function listGiftCards(scope: StoreScope, query: QueryOf<'GET /stores/:id/gift-cards'>): Promise<Page<ShopGiftCard>> {
  let rows = storeCards(scope).where(matching(query.q));
  if (query.code !== undefined) rows = rows.where('code', '=', cleanGiftCardCode(query.code));
  return pageThrough(rows, ['sortKey', 'desc'], query, toGiftCard);
}
