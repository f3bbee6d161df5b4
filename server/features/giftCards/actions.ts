import { randomInt } from 'node:crypto';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { giftCardMovesOf } from '@storefront/core/rules/orders/moneyMoves';
import { conflict, invalidField } from '@storefront/core/rules/refusal';
import { listedAs } from '../../db/lists';
import { asStored, changeRecord, insertRow } from '../../store/records';
import { bookChange } from '../books/ledger';
import { loadCustomer } from '../customers/queries';
import type { StoreTx } from '../../store/storeWriter';
import { loadGiftCard } from './queries';

// No 0, O, 1 or I, which people misread.
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const newCode = (): string => Array.from({ length: 16 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

/** The only code that writes a balance. Each change becomes a ledger row. */
export async function moveGiftValue(tx: StoreTx, giftCardId: string, change: number, orderId: string | null): Promise<void> {
  await changeRecord(tx, 'giftCards', giftCardId, { balance: eb => eb('balance', '+', change) });
  await insertRow(tx, 'giftCardMoves', { giftCardId, seq: tx.nextSeq(), at: tx.now, change, orderId });
}

export async function issueGiftCard(
  tx: StoreTx,
  { initial, customerId: named, paidBy = null }: BodyOf<'POST /stores/:id/gift-cards'>
): Promise<ShopGiftCard> {
  const customerId = named ? (await loadCustomer(tx, named)).id : null;
  const id = tx.newId();
  const code = newCode();
  // In groups of four, so that a card is found by its last four too.
  const listed = listedAs(id, tx.now, [code.replace(/.{4}(?!$)/g, '$&-')]);
  await insertRow(tx, 'giftCards', { id, code, initial, balance: 0, customerId, paidBy, voided: 0, issuedAt: tx.now, ...listed });
  await moveGiftValue(tx, id, initial, null);
  const card = await loadGiftCard(tx, id);
  await bookChange(tx, { giftCardId: id }, [], giftCardMovesOf(card));
  return card;
}

type CardEdit = BodyOf<'PATCH /stores/:id/gift-cards/:giftCardId'>;

/** Money goes back once, for what is left on a void card that was paid for. */
function refundAfter(
  { status, paidBy, balance, refund }: ShopGiftCard,
  { via, amount = balance }: CardEdit,
  now: string
): ShopGiftCard['refund'] {
  if ((via || refund) && !paidBy) throw conflict('wrong_status', 'Money can only go back for a card that was paid for.');
  if (!via) return refund;
  if (status !== 'void') throw conflict('wrong_status', 'Void the card to give its money back.');
  if (refund) throw conflict('wrong_status', 'Money has already gone back for this card.');
  if (amount > balance) throw conflict('over_refund', 'That is more than is left on the card.');
  return amount > 0 ? { at: now, amount, via } : null;
}

export async function editGiftCard(tx: StoreTx, id: string, body: CardEdit): Promise<ShopGiftCard> {
  const before = await loadGiftCard(tx, id);
  const card = { ...before, ...body };
  if (body.customerId) card.customerId = (await loadCustomer(tx, body.customerId)).id;
  if (card.status !== before.status && card.status !== 'void') throw invalidField('status', 'The status can only change to void.');
  const refund = refundAfter(card, body, tx.now);
  const { customerId, paidBy, status } = card;
  await changeRecord(tx, 'giftCards', id, asStored({ customerId, paidBy, voided: status === 'void', refund }));
  await bookChange(tx, { giftCardId: id }, giftCardMovesOf(before), giftCardMovesOf({ ...card, refund }));
  return loadGiftCard(tx, id);
}
