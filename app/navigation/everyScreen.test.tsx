// The whole app against the built server. It runs twice: with iOS's modules, and with Android's.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';
import { act, render, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { furnishShop } from '../../server/testing/furnishedShop';
import { startCommand } from '../../server/testing/process';
import { signIn } from '../../server/testing/shop';
import { AppProviders } from '../contexts/AppProviders';
import { startServices } from '../services/appServices';
import { Entrance } from './Entrance';
import { STACK_SCREENS, TAB_SCREENS } from './routes';

// Jest can run neither a dynamic import nor `require.context`.
jest.mock('./onDemand', () => {
  const { View } = require('react-native');
  const onDemand = file => props => {
    const Screen = require(`../screens/${file}`).default;
    return (
      <View testID={file}>
        <Screen {...props} />
      </View>
    );
  };
  return {
    onDemand,
    componentsOf: table => Object.entries(table).map(([name, { file }]) => [name, onDemand(file)]),
    preloadScreens: async () => {},
  };
});
// Its timer never ends, which would keep Jest from exiting.
jest.mock('../services/api/connection', () => ({ watchConnection: () => () => {} }));
jest.mock('../services/device/chime', () => ({ chime() {}, ring: () => () => {} }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('expo-contacts', () => ({ getPermissionsAsync: async () => ({ status: 'undetermined' }) }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const data = mkdtempSync(join(tmpdir(), 'storefront-screens-'));
let server, shop, services;

beforeAll(async () => {
  // The preset's `fetch` is a stub, so Node's is taken from outside the sandbox.
  Object.assign(globalThis, runInThisContext('({ fetch, AbortController, URLSearchParams })'));
  server = await startCommand(['serve', '--port', '0', '--data', data, '--test-payments', '--no-rate-limit']);
  shop = await furnishShop({ ...server, runJobs() {} }, 'Quince');
  services = await startServices();
  // A timer for each cached read would keep Jest from exiting.
  services.cache.setQueryDefaults([], { gcTime: Infinity });
  await services.server.getState().change(server.url);
});

// A real server answers when it will, also outside `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

afterAll(async () => {
  await server.stop();
  rmSync(data, { recursive: true });
});

async function openApp(address = '') {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`sellerstorefront://app/${address}`);
  render(
    <AppProviders services={services}>
      <Entrance />
    </AppProviders>
  );
  await act(async () => {});
}

async function expectLoaded(file) {
  const opened = within(await screen.findByTestId(file));
  await waitFor(() => expect([services.cache.isFetching(), opened.queryAllByLabelText('Loading').length]).toEqual([0, 0]));
  expect(opened.queryAllByText(/Something went wrong|could not be loaded/).length).toBe(0);
  expect(opened.queryAllByText(/\w/).length).toBeGreaterThan(0);
}

/** A parameter such as `:couponId` is the id of the furnished shop's `coupon`. */
function addressOf(name, path) {
  const ids = { runId: shop.delivery.runId, ...(name === 'DeliveryRequest' && shop.quote) };
  const query = name === 'TakingsMoves' ? '?from=2020-01-01&to=2099-01-01&kind=sale' : '';
  return path.replace(/:((\w+)Id)\??/g, (_, param, record) => ids[param] ?? shop[record].id) + query;
}

describe(`on ${Platform.OS}`, () => {
  test('Sign-in opens', async () => {
    await openApp();
    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  test('Store Setup opens', async () => {
    await services.session.keep((await signIn(server)).tokens);
    await openApp();
    await expectLoaded('setup/StoreSetupScreen');
  });

  test.each(Object.entries({ ...TAB_SCREENS, ...STACK_SCREENS }))('%s opens by its link', async (name, { path, file }) => {
    await services.session.keep({ ...shop.seller.tokens, storeId: shop.store.id });
    await openApp(addressOf(name, path));
    await expectLoaded(file);
  });
});
