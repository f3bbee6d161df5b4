import { unitsPromised } from '@storefront/core/rules/orders/laterDay';
import { unitsOnHold } from '@storefront/core/rules/till/stockCounts';
import { changeCount } from '../../products/stockLedger';
import type { OrderEffect } from './ledgers';

const changesBetween = (was: Map<string, number>, is: Map<string, number>): [productId: string, change: number][] =>
  [...new Set([...was.keys(), ...is.keys()])]
    .map((id): [string, number] => [id, (is.get(id) ?? 0) - (was.get(id) ?? 0)])
    .filter(([, change]) => change !== 0);

export const followHeldStock: OrderEffect = async (tx, before, after) => {
  await changeCount(tx, 'held', changesBetween(unitsOnHold(before), unitsOnHold(after)));
  await changeCount(tx, 'promised', changesBetween(unitsPromised(before), unitsPromised(after)));
};
