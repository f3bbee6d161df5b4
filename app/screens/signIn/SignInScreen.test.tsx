import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';
import { keychain } from 'expo-secure-store';
import { loadServerAddress } from '../../services/api/serverAddress';
import { onEachPhone } from '../../testing/phones';
import { renderScreen } from '../../testing/renderScreen';
import SignInScreen from './SignInScreen';

jest.mock('expo-linking', () => ({ getInitialURL: async () => null, addEventListener: jest.fn(() => ({ remove() {} })) }));

const TOKENS = { accessToken: 'fresh', refreshToken: 'fresh-refresh', storeId: null };
const replies = { 'GET /health': { demo: false, mail: true }, 'POST /auth/email': undefined, 'POST /auth/verify': TOKENS };

onEachPhone('sign-in', () => {
  test('the link opens the app and signs in, and the tokens go to secure storage', async () => {
    const { requestsTo } = await renderScreen(SignInScreen, { replies });
    const [, onUrl] = addEventListener.mock.lastCall;
    act(() => onUrl({ url: 'sellerstorefront://app/sign-in#email=ana%40example.test&code=012345' }));
    await waitFor(() => expect(JSON.parse(keychain.get('sign-in'))).toEqual(TOKENS));
    expect(requestsTo('POST /auth/verify')).toMatchObject([{ body: { email: 'ana@example.test', code: '012345' } }]);
  });

  test('a build with no server asks for one, and remembers it', async () => {
    await renderScreen(SignInScreen, { replies, services: { server: await loadServerAddress() } });
    fireEvent.changeText(screen.getByLabelText('Server address'), 'Shop.example.test/app');
    fireEvent.changeText(screen.getByLabelText('E-mail address'), 'ana@example.test');
    fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
    expect(await screen.findByText('Check your mail')).toBeOnTheScreen();
    expect((await loadServerAddress()).getState().url).toBe('https://shop.example.test');
  });
});
