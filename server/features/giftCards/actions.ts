import { randomInt } from 'node:crypto';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { invalidField } from '@storefront/core/rules/refusal';
import { listedAs } from '../../db/lists';
import { loadCustomer } from '../customers/queries';
import type { StoreTx } from '../../store/storeWriter';
import { loadGiftCard } from './queries';

// No 0, O, 1 or I, which people misread.
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const newCode = (): string => Array.from({ length: 16 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

/** The only code that writes a balance. Each change becomes a ledger row. */
export async function moveGiftValue(tx: StoreTx, giftCardId: string, change: number, orderId: string | null): Promise<void> {
  await tx.db
    .updateTable('giftCards')
    .set(eb => ({ balance: eb('balance', '+', change) }))
    .where('id', '=', giftCardId)
    .execute();
  await tx.db
    .insertInto('giftCardMoves')
    .values({ storeId: tx.storeId, giftCardId, seq: tx.nextSeq(), at: tx.now, change, orderId })
    .execute();
  tx.emit({ type: 'gift_card.changed', recordId: giftCardId });
}

/** A card's price is in the money ledger on the day of its issue, also after a correction. */
async function bookPrice({ db, storeId }: StoreTx, { id, issuedAt: at, initial, paidBy }: ShopGiftCard): Promise<void> {
  await db.deleteFrom('moneyMoves').where('storeId', '=', storeId).where('at', '=', at).where('id', '=', id).execute();
  if (!paidBy) return;
  await db
    .insertInto('moneyMoves')
    .values({ storeId, at, id, kind: 'giftCardSold', tender: paidBy, amount: initial, orderId: null, giftCardId: id })
    .execute();
}

export async function issueGiftCard(
  tx: StoreTx,
  { initial, customerId = null, paidBy = null }: BodyOf<'POST /stores/:id/gift-cards'>
): Promise<ShopGiftCard> {
  if (customerId) await loadCustomer(tx, customerId);
  const id = tx.newId();
  const code = newCode();
  // In groups of four, so that a card is found by its last four too.
  const listed = listedAs(id, tx.now, [code.replace(/.{4}(?!$)/g, '$&-')]);
  await tx.db
    .insertInto('giftCards')
    .values({ id, storeId: tx.storeId, code, initial, balance: 0, customerId, paidBy, voided: 0, issuedAt: tx.now, ...listed })
    .execute();
  await moveGiftValue(tx, id, initial, null);
  const card = await loadGiftCard(tx, id);
  await bookPrice(tx, card);
  return card;
}

export async function editGiftCard(
  tx: StoreTx,
  id: string,
  body: BodyOf<'PATCH /stores/:id/gift-cards/:giftCardId'>
): Promise<ShopGiftCard> {
  const before = await loadGiftCard(tx, id);
  const card = { ...before, ...body };
  if (body.customerId) await loadCustomer(tx, body.customerId);
  if (card.status !== before.status && card.status !== 'void') throw invalidField('status', 'The status can only change to void.');
  await tx.db
    .updateTable('giftCards')
    .set({ customerId: card.customerId, paidBy: card.paidBy, voided: Number(card.status === 'void') })
    .where('id', '=', id)
    .execute();
  if (card.paidBy !== before.paidBy) await bookPrice(tx, card);
  tx.emit({ type: 'gift_card.changed', recordId: id });
  return loadGiftCard(tx, id);
}
