// Brings what an earlier release stored, on the server or on a phone, to today's format. There is one step for each format.
import { orderToFormat2, type OrderSurroundings } from './toFormat2';
import { chargedCartToFormat3, entryToFormat3, orderToFormat3, tillCartToFormat3, tillSaleToFormat3 } from './toFormat3';

/** 1 is release 0.1.0, and 2 is 0.2.0. */
export const FORMAT = 3;

type Step<Result> = (stored: never, surroundings?: OrderSurroundings) => Result;

/** Takes the steps in order, from format 1 on. A record goes through only those that come after its own format. */
const chain =
  <Today>(...steps: [Step<unknown>, Step<Today>]) =>
  (stored: unknown, format: number, surroundings?: OrderSurroundings): Today =>
    steps.slice(format - 1).reduce((record, step) => step(record as never, surroundings), stored) as Today;

const unchanged = (stored: unknown): unknown => stored;

export const upgradeOrder = chain(orderToFormat2, orderToFormat3);
export const upgradeEntry = chain(unchanged, entryToFormat3);
export const upgradeChargedCart = chain(unchanged, chargedCartToFormat3);
export const upgradeTillCart = chain(unchanged, tillCartToFormat3);
export const upgradeTillSale = chain(unchanged, tillSaleToFormat3);
