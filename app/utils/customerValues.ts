import type { CustomerContact, ShopCustomer } from '@storefront/core/contract/customers';

/** The part of a form that says who an order or a booking is for. */
export interface CustomerValues {
  customer: { saved: ShopCustomer | null; name: string; phone: string };
}

export const NO_CUSTOMER: CustomerValues['customer'] = { saved: null, name: '', phone: '' };

export const namedCustomer = ({
  saved,
  name,
  phone,
}: CustomerValues['customer']): { customerId: string } | { customer: CustomerContact } =>
  saved ? { customerId: saved.id } : { customer: { name, phone } };
