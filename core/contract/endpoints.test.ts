import { ENDPOINTS } from './endpoints';

const faultsIn = (route, body) => ENDPOINTS[route].body.safeParse(body).error?.issues.map(issue => issue.path.join('.')) ?? [];

const cart = { lines: [{ productId: 'loaf', qty: 1 }], fulfilment: 'delivery', paymentMethod: 'cash', deliveryAddress: '2 Elm Street' };
const customer = { name: 'Ada' };

test.each([
  ['POST /buyer/orders', { ...cart, storeId: 'shop', customer }],
  ['POST /stores/:id/orders', { ...cart, customer }],
  ['POST /orders/:id/address', { deliveryAddress: '2 Elm Street' }],
])('%s takes both coordinates or neither', (route, body) => {
  expect(faultsIn(route, body)).toEqual([]);
  expect(faultsIn(route, { ...body, deliveryLat: 0, deliveryLng: 0 })).toEqual([]);
  expect(faultsIn(route, { ...body, deliveryLat: 0 })).toEqual(['deliveryLng']);
});

test.each([
  ['POST /stores/:id/orders', cart],
  ['POST /stores/:id/bookings', { serviceId: 'class', start: '2030-01-31T09:00:00Z' }],
])('%s needs a typed or a saved customer', (route, body) => {
  expect(faultsIn(route, body)).toEqual(['customer']);
  expect(faultsIn(route, { ...body, customer })).toEqual([]);
  expect(faultsIn(route, { ...body, customerId: 'ada' })).toEqual([]);
});
