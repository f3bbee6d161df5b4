import { conflict } from '@storefront/core/rules/refusal';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Share } from 'react-native';
import { onEachPhone } from '../../../testing/phones';
import { renderScreen } from '../../../testing/renderScreen';
import DeliveryRequestScreen from './DeliveryRequestScreen';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', PROVIDER_GOOGLE: 'google' }));
jest.mock('../../../hooks/ui/useTapPause', () => ({ useTapPause: () => false }));

const ORDER = {
  id: 'order-1',
  number: 1001,
  version: 2,
  status: 'accepted',
  fulfilment: 'delivery',
  due: 2000,
  lines: [],
  attention: [],
  timeline: [],
  delivery: null,
  parcels: [],
};
const TRIP = {
  pickup: { lat: 45.5, lng: -122.7 },
  pickupAddress: '1 Market Street',
  pickupApproximate: false,
  dropoff: { lat: 45.6, lng: -122.5 },
  dropoffAddress: '8 Alder Lane',
  dropoffApproximate: false,
  distanceMeters: 19_140,
  weightGrams: 1500,
  quote: 950,
};

function open({ maps = false, order = ORDER, replies = {} } = {}) {
  Constants.expoConfig.extra.maps = { ios: maps, android: maps };
  return renderScreen(DeliveryRequestScreen, {
    params: { orderId: order.id },
    replies: { 'GET /stores/:id/orders/:orderId': order, 'POST /deliveries': { ...TRIP, quoteId: 'quote-1' }, ...replies },
  });
}

onEachPhone('the delivery request', () => {
  test('with a key, Google Maps shows two markers, both in view', async () => {
    await open({ maps: true });
    await screen.findByText('19.1 km');
    const { provider, initialRegion: region } = screen.UNSAFE_getByType('MapView').props;
    const markers = screen.UNSAFE_getAllByType('Marker').map(marker => marker.props);
    expect(provider).toBe('google');
    expect(markers).toMatchObject([
      { title: 'Pickup', description: '1 Market Street', coordinate: { latitude: 45.5, longitude: -122.7 } },
      { title: 'Drop-off', description: '8 Alder Lane', coordinate: { latitude: 45.6, longitude: -122.5 } },
    ]);
    for (const { coordinate } of markers) {
      expect(Math.abs(coordinate.latitude - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
      expect(Math.abs(coordinate.longitude - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
    }
  });

  test('with no key, a sketch stands in for the map', async () => {
    await open();
    expect(await screen.findByRole('img', { name: /19.1 km/ })).toBeTruthy();
    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  });

  test("the driver's link goes to the phone's share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await open({
      order: { ...ORDER, status: 'out_for_delivery', delivery: { id: 'delivery-1', status: 'requested' } },
      replies: { 'GET /deliveries/:id': { ...TRIP, driverUrl: 'https://shop.test/driver/key' } },
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Share link' }));
    expect(share).toHaveBeenLastCalledWith({ message: 'Deliveries for Corner Bakery: https://shop.test/driver/key' });
  });
});

test('an expired quote is renewed, and its new price is shown before anything is confirmed', async () => {
  const prices = [950, 1200];
  function deliveries({ body }) {
    if (body.quoteId) throw conflict('quote_expired', 'Expired');
    return { ...TRIP, quoteId: `quote-${prices.length}`, quote: prices.shift() };
  }
  const { requestsTo } = await open({ replies: { 'POST /deliveries': deliveries } });
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm delivery · $9.50' }));
  await screen.findByText(/That quote had expired/);
  expect(await screen.findByRole('button', { name: 'Confirm delivery · $12.00' })).toBeTruthy();
  expect(requestsTo('POST /deliveries').map(request => request.body.quoteId)).toEqual([undefined, 'quote-2', undefined]);
});

test('a shop with no rates is asked for no weight, and shown none and no quote', async () => {
  const blockers = [{ problem: 'no_weight', productId: 'cake', name: 'Cake' }];
  function deliveries() {
    if (blockers.length > 0) throw conflict('not_deliverable', 'No weight', { blockers: blockers.splice(0) });
    return { ...TRIP, quoteId: 'quote-1', quote: 0 };
  }
  const { requestsTo } = await open({ replies: { 'POST /deliveries': deliveries, 'POST /stores/:id/shipping-weights': { items: [] } } });
  fireEvent.press(await screen.findByRole('button', { name: 'This product can be delivered' }));
  await screen.findByText(/No courier is called/);
  expect(requestsTo('POST /stores/:id/shipping-weights')[0].body).toEqual({ lines: [{ productId: 'cake', weightGrams: 0 }] });
  expect(screen.queryByText(/\$0\.00|kg|Quote/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Confirm delivery' })).toBeEnabled();
});
