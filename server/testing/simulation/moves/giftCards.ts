import { allowed, need } from '../model/basics';
import type { ModelShop } from '../model/shop';
import type { World } from '../world';
import { amountUpTo, METHODS } from './choices';

/** Books the card's price on the day of issue, in place of what was booked for it before. */
function bookPrice({ books }: ModelShop, card, paidBy: string | null) {
  if (paidBy === card.row.tender) return;
  if (card.row.tender) books.reverse(card.row);
  card.row = { ...card.row, tender: paidBy };
  if (paidBy) books.write(card.row);
}

export async function issueGiftCard(world: World, shop: ModelShop) {
  const [initial, paidBy] = [world.dice.between(1, 30_000), world.dice.pick([...METHODS, null])];
  const { id, code } = await world.attempt(shop.seller, `${shop.path}/gift-cards`, { initial, paidBy });
  const card = { id, code, initial, balance: initial, row: { kind: 'giftCardSold', tender: null, amount: initial, at: world.clock.now } };
  bookPrice(shop, card, paidBy);
  shop.giftCards.push(card);
}

export function correctGiftCard(world: World, shop: ModelShop) {
  const [card, paidBy] = [world.dice.recent(shop.giftCards, 20), world.dice.pick([...METHODS, null])];
  return world.patch(shop.seller, `${shop.path}/gift-cards/${card.id}`, { paidBy }, () => {
    allowed(paidBy || !card.isRefunded);
    bookPrice(shop, card, paidBy);
    world.count("books: a gift card's paidBy corrected");
  });
}

export function voidGiftCard(world: World, shop: ModelShop) {
  const { dice, clock } = world;
  const card = dice.recent(shop.giftCards, 6);
  const via = card.balance > 0 ? dice.pick([...METHODS, undefined]) : undefined;
  const named = via && dice.chance(0.5) ? amountUpTo(world, card.balance) : undefined;
  return world.patch(shop.seller, `${shop.path}/gift-cards/${card.id}`, { status: 'void', via, amount: named }, () => {
    if (via) {
      const amount = named ?? card.balance;
      allowed(card.row.tender && !card.isRefunded);
      need(amount <= card.balance, 'over_refund');
      shop.books.write({ kind: 'returned', tender: via, amount, at: clock.now });
      shop.books.write({ kind: 'giftCardSold', amount: -amount, at: clock.now });
      card.isRefunded = true;
      world.count('books: a void gift card paid back');
    }
    card.isVoid = true;
  });
}
