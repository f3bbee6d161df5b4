import { sql } from 'kysely';
import type { Db } from '../db/database';
import { clientFor } from './client';
import type { FurnishedShop } from './furnishedShop';

export interface Sample {
  params: Record<string, string>;
  query?: object;
  body?: object;
}

/** Every operation in /openapi.json, under its name such as `POST /orders/{id}/accept`. */
export async function documentedRoutes(url: string) {
  const { paths } = await clientFor(url).get('/openapi.json');
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      isOpen: operation.security.length === 0,
      bodySchema: operation.requestBody?.content['application/json'].schema,
      queryNames: (operation.parameters ?? []).filter(parameter => parameter.in === 'query').map(parameter => parameter.name),
    }))
  );
}

function paramsFor(route: string, shop: FurnishedShop) {
  const order = route.includes('/refunds/') ? shop.refunded : route.endsWith('/customer') ? shop.sale : shop.order;
  const records = {
    stores: shop.store,
    orders: order,
    refunds: shop.refunded.refunds[0],
    ...(route.endsWith('/correct') && { orders: shop.partPaid, payments: shop.partPaid.payments[0] }),
    ...(route.endsWith('/post') && { orders: { id: shop.quote.orderId } }),
    deliveries: shop.delivery,
    runs: { id: shop.delivery.runId },
    bookings: shop.booking,
    invoices: shop.invoice,
  };
  const catalog = {
    products: shop.product,
    services: shop.service,
    customers: shop.customer,
    coupons: shop.coupon,
    'gift-cards': shop.giftCard,
  };
  const links = { payments: shop.payment.paymentRef, checkout: shop.payment.paymentRef, photos: shop.photo.split('/').at(-1) };
  const named = [...route.matchAll(/([\w-]+)\/\{(\w+)\}/g)].map(([, collection, name]) => {
    const value = { ...records, ...catalog }[collection]?.id ?? links[collection];
    if (!value) throw new Error(`Give furnishShop a record for "${collection}", so that ${route} is tested.`);
    return [name, value];
  });
  return Object.fromEntries(named);
}

/** A request for each route that takes input. Each names every record that it can, and is valid for the shop's own people. */
function inputsFor(shop: FurnishedShop): Record<string, Omit<Sample, 'params'>> {
  const { store, product, start, order } = shop;
  const [storeId, customerId, serviceId] = [store.id, shop.customer.id, shop.service.id];
  const taxRateId = shop.tax.rates[0].id;
  const { paymentRef } = shop.payment;
  const codes = { couponCode: shop.coupon.code, giftCardCode: shop.giftCard.code };
  const cart = shop.orderBody([[product, 1]], codes);
  const dropoff = { fulfilment: 'delivery', deliveryAddress: '3 Hill Road', deliveryLat: 45.53, deliveryLng: -122.66 };
  const units = [{ lineId: order.lines[0].id, qty: 1 }];
  const add = [
    { productId: product.id, qty: 1, unitPrice: 100 },
    { name: 'Delivery', qty: 1, unitPrice: 300, taxRateId },
  ];
  const sale = shop.saleBody(
    [
      [product, 1],
      [shop.service, 1],
    ],
    { ...codes, customerId, bookingId: shop.confirmedBooking.id }
  );
  sale.lines.push({ name: 'Wrapping', qty: 1, unitPrice: 100, taxRateId });
  const goods = { name: 'Tea', price: 100, taxRateId, stock: 1, photos: [shop.photo] };
  const service = {
    name: 'Tasting',
    price: 100,
    taxRateId,
    durationMin: 30,
    capacity: 5,
    slots: [{ weekday: 1, start: '09:00', end: '12:00' }],
  };
  const bodies = {
    'POST /auth/email': { email: 'new@example.test' },
    'POST /auth/verify': { email: 'nobody@example.test', code: '123456' },
    'POST /auth/refresh': { refreshToken: shop.buyer.tokens.refreshToken },
    'POST /stores': {
      name: 'New',
      category: 'Tea',
      currency: 'EUR',
      audience: 'both',
      pickupAddress: 'Here',
      timeZone: 'UTC',
      ordering: store.ordering,
      tax: { rates: [{ id: undefined, name: 'VAT', percent: 20 }] },
    },
    'PATCH /stores/{id}': {
      ordering: { ...store.ordering, hours: service.slots, deliveryTaxRateId: taxRateId },
      tax: shop.tax,
      closedDays: ['2030-12-25'],
    },
    'PUT /stores/{id}/payout': { holder: 'Sample Holder', number: '12345678' },
    'POST /stores/{id}/products': goods,
    'PATCH /stores/{id}/products/{productId}': { ...goods, expectedStock: 0 },
    'POST /stores/{id}/products/{productId}/stock': { cause: 'received', qty: 1 },
    'POST /stores/{id}/products/{productId}/variants': { variant: 'Large' },
    'POST /stores/{id}/services': service,
    'PATCH /stores/{id}/services/{serviceId}': service,
    'POST /stores/{id}/customers': { name: 'Sample Customer' },
    'POST /stores/{id}/customers/{customerId}/settle': { method: 'cash', amount: 100 },
    'POST /stores/{id}/coupons': { code: 'NEW', type: 'fixed', value: 5 },
    'POST /stores/{id}/customers/{customerId}/merge': { customerId: order.customerId },
    'POST /stores/{id}/gift-cards': { initial: 100, customerId, paidBy: 'cash' },
    'PATCH /stores/{id}/gift-cards/{giftCardId}': { customerId },
    'POST /buyer/orders': cart,
    'POST /buyer/orders/quote': { ...cart, lines: [{ ...cart.lines[0], note: 'Sliced' }], ...dropoff, wantedAt: start, expectedTotal: 0 },
    'POST /stores/{id}/orders': { ...cart, storeId: undefined, customerId, ...dropoff, deliveryFee: 300 },
    'POST /stores/{id}/orders/batch': { action: 'accept', orders: [{ id: order.id }] },
    'POST /orders/{id}/accept': { remove: units, add },
    'POST /orders/{id}/edit': {
      remove: units,
      add,
      note: 'No nuts',
      deliveryFee: 300,
      fulfilment: 'delivery',
      deliveryAddress: '3 Hill Road',
    },
    'POST /orders/{id}/cancel': { keep: 0, lines: shop.order.lines.map(({ id, qty }) => ({ lineId: id, qty })) },
    'POST /orders/{id}/payments/{paymentId}/correct': { method: 'transfer' },
    'POST /orders/{id}/reject': { reason: 'Closed' },
    'POST /orders/{id}/payment': { method: 'cash', amount: 1 },
    'POST /orders/{id}/refund': { lines: units },
    'POST /orders/{id}/time': { readyBy: start },
    'POST /orders/{id}/schedule': { readyBy: start },
    'POST /orders/{id}/pack': { lineIds: units.map(unit => unit.lineId) },
    'POST /orders/{id}/notes': { text: 'A note' },
    'POST /orders/{id}/dismiss': { code: 'stock_short' },
    'POST /orders/{id}/address': { deliveryAddress: '3 Hill Road' },
    'POST /orders/{id}/customer': { customerId },
    'POST /orders/{id}/post': { parcels: [{ carrier: 'UPS', trackingNumber: '1Z999', trackingUrl: 'https://track.test/1Z999' }] },
    'POST /deliveries': shop.quote,
    'POST /deliveries/{id}/status': { status: 'assigned' },
    'POST /stores/{id}/shipping-weights': { lines: [{ productId: product.id, weightGrams: 300 }] },
    'POST /stores/{id}/runs/plan': { orderIds: [shop.quote.orderId] },
    'POST /stores/{id}/runs': { orderIds: [shop.quote.orderId], keepOrder: true },
    'PATCH /stores/{id}/runs/{runId}': { orderIds: [shop.delivery.orderId] },
    'POST /pos/orders': { ...sale, paymentRef },
    'POST /pos/orders/batch': { sales: [{ ...sale, paymentRef }] },
    'POST /pos/charge': { ...sale, paymentRef, paymentMethod: 'card', giftCardCode: undefined },
    'POST /stores/{id}/till': { offlineIds: [shop.sale.offlineId] },
    'POST /checkout/{ref}': { outcome: 'paid' },
    'POST /buyer/bookings': { storeId, serviceId, start, customer: { name: 'Sample Buyer' } },
    'POST /stores/{id}/bookings': { serviceId, start, customerId },
    'POST /bookings/{id}/reschedule': { start },
  };
  const day = start.slice(0, 10);
  const queries = {
    'GET /account/writes': { key: 'one' },
    'GET /places/reverse': { lat: 45.5, lng: -122.6 },
    'GET /places/search': { q: 'Portland' },
    'GET /stores/{id}/orders': { customerId: order.customerId },
    'GET /stores/{id}/takings': { from: day, to: day },
    'GET /stores/{id}/takings.csv': { from: '2020-01-01', to: day },
    'GET /stores/{id}/takings/chart': { from: '2020-01-01', to: day },
    'GET /stores/{id}/takings/moves': { from: '2020-01-01', to: day },
    'GET /stores/{id}/deliveries': { orderId: shop.delivery.orderId },
    'GET /stores/{id}/coupons': { code: codes.couponCode },
    'GET /stores/{id}/gift-cards': { code: codes.giftCardCode, customerId },
    'GET /stores/{id}/bookings': { customerId },
    'GET /stores/{id}/invoices': { orderId: shop.invoice.orderId, customerId: order.customerId },
    'GET /stores/{id}/services/{serviceId}/free-times': { day, bookingId: shop.confirmedBooking.id },
    'GET /buyer/stores/{id}/services/{serviceId}/free-times': { day },
  };
  return Object.fromEntries([
    ...Object.entries(bodies).map(([route, body]) => [route, { body }]),
    ...Object.entries(queries).map(([route, query]) => [route, { query }]),
  ]);
}

export const sampleFor = (route: string, shop: FurnishedShop): Sample => ({ params: paramsFor(route, shop), ...inputsFor(shop)[route] });

export function requestOf(route: string, { params, query = {}, body }: Sample): [method: string, path: string, body?: object] {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()));
  return [method, `${path}?${new URLSearchParams(query as Record<string, string>)}`, body];
}

/** Returns a reader of all the rows that belong to a store, as one text. */
export async function rowReader(db: Db) {
  const tables = (await db.introspection.getTables()).filter(table => table.columns.some(column => column.name === 'storeId'));
  return async (storeId: string) => {
    const reads = tables.map(({ name }) => sql`select * from ${sql.table(name)} where "storeId" = ${storeId}`.execute(db));
    const results = await Promise.all([...reads, sql`select * from stores where id = ${storeId}`.execute(db)]);
    return results.flatMap(({ rows }) => rows.map(row => JSON.stringify(row)).sort()).join('\n');
  };
}

type Place = (string | number)[];

/** The path to every value inside `value`, nested ones too. */
export const placesIn = (value: unknown): Place[] =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => [[key], ...placesIn(inner).map(place => [key, ...place])])
    : [];

export const valueAt = (whole: unknown, place: Place) => place.reduce((value, key) => value?.[key], whole);

export function withValueAt<T>(whole: T, [key, ...rest]: Place, value: unknown): T {
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: rest.length > 0 ? withValueAt(whole?.[key], rest, value) : value,
  }) as T;
}
