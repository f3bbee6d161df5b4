import { unitsOnHold } from '@storefront/core/rules/till/stockCounts';
import { changeHeld } from '../../products/stockLedger';
import type { OrderEffect } from './ledgers';

export const followHeldStock: OrderEffect = async (tx, before, after) => {
  const [was, is] = [unitsOnHold(before), unitsOnHold(after)];
  const changes = [...new Set([...was.keys(), ...is.keys()])].map((id): [string, number] => [id, (is.get(id) ?? 0) - (was.get(id) ?? 0)]);
  await changeHeld(
    tx,
    changes.filter(([, change]) => change !== 0)
  );
};
