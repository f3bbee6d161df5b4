import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { missing } from '@storefront/core/rules/refusal';
import { act, render } from '@testing-library/react-native';
import { isValidElement } from 'react';
import { createStore } from 'zustand/vanilla';
import { ToastHost } from '../components/ToastHost';
import { AppProviders } from '../contexts/AppProviders';
import { ShopProvider } from '../contexts/shop';
import { TillProvider } from '../contexts/till';
import { titles } from '../locales/en/titles';
import { loadAlertMemory } from '../repositories/alertMemory';
import { localPush } from '../services/push/localPush';
import { newReadCache } from '../services/api/reads';
import { loadSession } from '../services/api/session';
import { newWrites } from '../services/api/writes';

const SAMPLE_STORE = {
  id: 'store-1',
  ownerId: 'owner-1',
  name: 'Corner Bakery',
  category: 'Food and drink',
  currency: 'USD',
  audience: 'both',
  pickupAddress: '12 Mill Lane',
  timeZone: 'America/Los_Angeles',
  lat: 34.05,
  lng: -118.24,
  published: true,
  deliveryRates: { base: 0, perKm: 0, perKg: 0 },
  tax: { mode: 'none', number: null, rates: [] },
  notifications: { newOrderAlert: true, newBookingAlert: true, waitingOrdersMail: true, newOrderMail: true, buyerMail: true },
  createdAt: '2027-01-01T00:00:00.000Z',
};

const Stack = createNativeStackNavigator();
const Blank = () => null;

/**
 * Renders a screen component, or any element, inside the app's providers and a stack.
 * `replies` maps a route to its reply, or to a function of the request that returns or throws. Other routes are 404.
 */
export async function renderScreen(subject, { replies = {}, params = undefined, store = {}, services: overrides = {} } = {}) {
  const call = jest.fn(async (route, request = {}) => {
    if (!(route in replies)) throw missing(route);
    return typeof replies[route] === 'function' ? replies[route](request) : replies[route];
  });
  const cache = newReadCache();
  // A timer for each cached read would keep Jest from exiting.
  cache.setDefaultOptions({ ...cache.getDefaultOptions(), queries: { ...cache.getDefaultOptions().queries, gcTime: Infinity } });
  const session = await loadSession(jest.fn(), async () => cache.clear());
  await session.keep({ accessToken: 'access', refreshToken: 'refresh', storeId: SAMPLE_STORE.id });
  const push = localPush();
  await push.register();
  const server = createStore(() => ({ url: 'https://shop.test' }));
  const services = {
    alertMemory: await loadAlertMemory(),
    api: { call },
    crashes: { record: jest.fn(), identify: jest.fn() },
    cache,
    push,
    server,
    session,
    writes: newWrites({ call }),
    ...overrides,
  };

  const navigation = createNavigationContainerRef();
  render(
    <AppProviders services={services}>
      <ShopProvider store={{ ...SAMPLE_STORE, ...store }}>
        <TillProvider>
          <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Tabs' }, { name: 'Subject', params }] }}>
            <Stack.Navigator>
              <Stack.Screen name="Subject" component={isValidElement(subject) ? () => subject : subject} />
              {['Tabs', ...Object.keys(titles)].map(name => (
                <Stack.Screen key={name} name={name} component={Blank} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </TillProvider>
      </ShopProvider>
      <ToastHost />
    </AppProviders>
  );
  await act(async () => {});

  return {
    services,
    navigation,
    requestsTo: route => call.mock.calls.filter(([called]) => called === route).map(([, request]) => request),
  };
}
