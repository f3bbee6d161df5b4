import { moneyMovesOf } from '@storefront/core/rules/orders/moneyMoves';
import { bookChange } from '../../books/ledger';
import type { OrderEffect } from './ledgers';

export const followMoney: OrderEffect = (tx, before, after) =>
  bookChange(tx, { orderNumber: after.number }, before ? moneyMovesOf(before) : [], moneyMovesOf(after));
