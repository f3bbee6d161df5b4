import type { Page } from '@storefront/core/contract/common';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { cleanGiftCardCode } from '@storefront/core/rules/text/codes';
import { found } from '@storefront/core/rules/refusal';
import { matching, pageThrough } from '../../db/lists';
import type { Tables } from '../../db/tables';
import { rowsOf, type Rows } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';
import { keptCustomerId } from '../customers/queries';

type CardRow = Tables['giftCards'] & Pick<ShopGiftCard, 'customerName'>;

function toGiftCard({ sortKey, searchText, voided, refund, ...row }: CardRow): ShopGiftCard {
  return { ...row, refund: JSON.parse(refund ?? 'null'), status: voided ? 'void' : row.balance === 0 ? 'depleted' : 'active' };
}

const storeCards = (scope: StoreScope): Rows<'giftCards', CardRow> =>
  rowsOf(scope, 'giftCards')
    .selectAll()
    .select(eb => eb.selectFrom('customers').select('name').whereRef('customers.id', '=', 'giftCards.customerId').as('customerName'));

export const loadGiftCard = async (scope: StoreScope, id: string): Promise<ShopGiftCard> =>
  toGiftCard(found(await storeCards(scope).where('id', '=', id).executeTakeFirst(), 'gift card'));

export async function findGiftCard(scope: StoreScope, code: string): Promise<ShopGiftCard | undefined> {
  const row = await storeCards(scope).where('code', '=', cleanGiftCardCode(code)).executeTakeFirst();
  return row && toGiftCard(row);
}

export function listGiftCards(scope: StoreScope, query: QueryOf<'GET /stores/:id/gift-cards'>): Promise<Page<ShopGiftCard>> {
  const holders = rowsOf(scope, 'customers').select('id').where(matching(query.q));
  let rows = storeCards(scope);
  if (query.q) rows = rows.where(eb => eb.or([matching(query.q), eb('customerId', 'in', holders)]));
  if (query.customerId) rows = rows.where('customerId', '=', keptCustomerId(query.customerId));
  if (query.code !== undefined) rows = rows.where('code', '=', cleanGiftCardCode(query.code));
  return pageThrough(rows, ['sortKey', 'desc'], query, toGiftCard);
}
