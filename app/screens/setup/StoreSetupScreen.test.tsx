import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { onEachPhone } from '../../testing/phones';
import { renderScreen } from '../../testing/renderScreen';
import StoreSetupScreen from './StoreSetupScreen';

jest.mock('../../hooks/ui/useTapPause', () => ({ useTapPause: () => false }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 52.53, longitude: 13.41 } }),
}));

const press = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));

const BERLIN = { address: 'Berlin, Germany', lat: 52.5, lng: 13.4, approximate: true, source: 'geonames' };
const HAMBURG = { address: 'Hamburg', lat: 53.55, lng: 9.99, approximate: false, source: 'openstreetmap' };

async function reachAddress(os, { granted, located = BERLIN, typed = HAMBURG }) {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  const { requestsTo } = await renderScreen(StoreSetupScreen, {
    replies: {
      'GET /account': { email: 'ana@example.test', storeId: null },
      'GET /places/reverse': { place: located },
      'GET /places/search': { place: typed },
      'POST /stores': { id: 'new-store' },
    },
  });
  fireEvent.changeText(screen.getByLabelText('Store name'), 'Corner Bakery');
  if (os === 'ios') await press('Category');
  fireEvent(screen.UNSAFE_getByProps({ prompt: 'Category' }), 'valueChange', 'Grocery');
  if (os === 'ios') await press('Done');
  await press('Next');
  // Lets the look-up that the step starts come back.
  await act(async () => {});

  return async function finishAt(address) {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Pickup address'), address));
    await press('Next');
    await press('Skip for now');
    await screen.findByText('Your store is open');
    return requestsTo('POST /stores')[0].body;
  };
}

onEachPhone('the pickup address', os => {
  test("is prefilled, and adding the street keeps the phone's position and time zone", async () => {
    const finishAt = await reachAddress(os, { granted: true, typed: BERLIN });
    await waitFor(() => expect(screen.getByLabelText('Pickup address')).toHaveDisplayValue('Berlin, Germany'));
    expect(await finishAt('Torstraße 1, Berlin')).toMatchObject({ lat: 52.53, lng: 13.41, timeZone: 'Europe/Berlin', published: true });
  });

  test('is looked up when it is replaced by another place', async () => {
    const finishAt = await reachAddress(os, { granted: true });
    await screen.findByText(/Only the town was found/);
    expect(await finishAt('Berliner Tor 2, Hamburg')).toMatchObject({ lat: 53.55, lng: 9.99 });
  });

  test('credits OpenStreetMap for a street, and drops its point for an address that only shares digits with it', async () => {
    const located = { ...BERLIN, address: '20, Torstraße, Berlin', approximate: false, source: 'openstreetmap' };
    const finishAt = await reachAddress(os, { granted: true, located });
    await screen.findByRole('link', { name: /© OpenStreetMap contributors/ });
    expect(await finishAt('Kai 2, 20457 Hamburg')).toMatchObject({ lat: 53.55, lng: 9.99 });
  });

  test('is typed when location is denied', async () => {
    const finishAt = await reachAddress(os, { granted: false });
    await screen.findByText(/Location is off for this app/);
    expect(await finishAt('Kai 2, Hamburg')).toMatchObject({ pickupAddress: 'Kai 2, Hamburg', lat: 53.55 });
  });
});
