import { unitsOnHold } from '@storefront/core/rules/till/stockCounts';
import { changeHeld } from '../../products/stockLedger';
import type { OrderEffect } from './ledgers';

export const followHeldStock: OrderEffect = async (tx, before, after) => {
  const [was, is] = [unitsOnHold(before), unitsOnHold(after)];
  for (const productId of new Set([...was.keys(), ...is.keys()])) {
    const change = (is.get(productId) ?? 0) - (was.get(productId) ?? 0);
    if (change !== 0) await changeHeld(tx, productId, change);
  }
};
