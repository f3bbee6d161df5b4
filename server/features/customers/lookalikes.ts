import { rawTimeZones } from '@vvo/tzdb';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import { readPhone } from '@storefront/core/rules/text/phones';
import { listedAs, matching } from '../../db/lists';
import type { StoreScope } from '../../store/storeWriter';
import { loadStore } from '../stores/queries';
import { customersOf, toCustomer } from './queries';

type Contact = Pick<ShopCustomer, 'name'> & Partial<Pick<ShopCustomer, 'phone' | 'email'>>;

const SHARED_DIGITS = 7;
const MOST_OFFERED = 3;

/** Whether two spellings are one number. A local one is read in the store's country, or in the other's if it cannot be from there. */
async function isSamePhone(scope: StoreScope, ...typed: [string | null | undefined, string | null | undefined]): Promise<boolean> {
  const [a, b] = typed.map(text => readPhone(text ?? ''));
  if (!a || !b) return !a && !b;
  if (a.extension !== b.extension) return false;
  if (a.number === b.number) return true;
  const { timeZone } = await loadStore(scope);
  const home = rawTimeZones.find(zone => zone.group.includes(timeZone))?.countryCode as CountryCode | undefined;
  const inFull = (number: string, other: string): string | undefined => {
    const local = parsePhoneNumberFromString(number, home);
    const defaultCallingCode = parsePhoneNumberFromString(other)?.countryCallingCode;
    return (local?.isPossible() ? local : parsePhoneNumberFromString(number, { defaultCallingCode }))?.number;
  };
  const first = inFull(a.number, b.number);
  return first !== undefined && first === inFull(b.number, a.number);
}

async function withPhone(scope: StoreScope, customers: ShopCustomer[], phone: Contact['phone']): Promise<ShopCustomer[]> {
  const same = await Promise.all(customers.map(customer => isSamePhone(scope, customer.phone, phone)));
  return customers.filter((_, index) => same[index]);
}

async function namesakes(scope: StoreScope, name: string): Promise<ShopCustomer[]> {
  const { sortKey } = listedAs('', name, []);
  const rows = await customersOf(scope)
    .where(eb => eb.between('sortKey', sortKey, `${sortKey}~`))
    .orderBy('sortKey')
    .execute();
  return rows.map(toCustomer);
}

/** The records with this name and phone, however they are spelled. */
export async function sameNameAndPhone(scope: StoreScope, { name, phone }: Contact): Promise<ShopCustomer[]> {
  return withPhone(scope, await namesakes(scope, name), phone);
}

/** The record that a typed name and phone mean. With no phone to go by, one that has an e-mail may be someone else's. */
export const findTypedCustomer = async (scope: StoreScope, typed: Contact): Promise<ShopCustomer | undefined> =>
  (await sameNameAndPhone(scope, typed)).find(other => typed.phone || other.email === null);

/** The customers who may be this person: those with the same phone or e-mail, and then those with the same name. */
export async function findLookalikes(scope: StoreScope, { name, phone, email }: Contact, exceptId?: string): Promise<ShopCustomer[]> {
  const ending = readPhone(phone ?? '')?.number.slice(-SHARED_DIGITS);
  const sameEnding = ending ? await customersOf(scope).where(matching(ending)).limit(100).execute() : [];
  const sameEmail = email ? await customersOf(scope).where('email', '=', email.toLowerCase()).execute() : [];
  const all = [
    ...(await withPhone(scope, sameEnding.map(toCustomer), phone)),
    ...sameEmail.map(toCustomer),
    ...(await namesakes(scope, name)),
  ];
  return [...new Map(all.map(customer => [customer.id, customer])).values()].filter(({ id }) => id !== exceptId).slice(0, MOST_OFFERED);
}
