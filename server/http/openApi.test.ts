import { clientFor } from '../testing/client';
import { useTestServer } from '../testing/server';

const server = useTestServer();

test('a route with two kinds of success lists each under its own status', async () => {
  const { paths } = await clientFor(server.url).get('/openapi.json');
  const replies = path => [200, 201].map(status => paths[path].post.responses[status]?.content['application/json'].schema.$ref);
  const named = (...names) => names.map(name => `#/components/schemas/${name}`);
  expect(replies('/deliveries')).toEqual(named('DeliveryQuote', 'Delivery'));
  expect(replies('/pos/orders')).toEqual(named('Order', 'Order'));
});
