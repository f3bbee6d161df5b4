import type { CustomerContact, ShopCustomer } from '@storefront/core/contract/customers';

/** The part of a form that says who an order or a booking is for. */
export interface CustomerValues {
  customer: { saved: ShopCustomer | null; name: string; phone: string };
}

type EnteredCustomer = CustomerValues['customer'];

export const NO_CUSTOMER: EnteredCustomer = { saved: null, name: '', phone: '' };

export const namedCustomer = ({ saved, name, phone }: EnteredCustomer): { customerId: string } | { customer: CustomerContact } =>
  saved ? { customerId: saved.id } : { customer: { name, phone } };
