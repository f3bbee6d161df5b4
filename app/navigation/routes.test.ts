import { readdirSync } from 'node:fs';
import { STACK_SCREENS, TAB_SCREENS } from './routes';

test('the table names each screen’s file once, and each has an address of its own', () => {
  const rows = Object.values({ ...TAB_SCREENS, ...STACK_SCREENS });
  const files = readdirSync(`${__dirname}/../screens`, { recursive: true }).filter(file => file.endsWith('Screen.tsx'));
  const beforeTheShop = ['signIn/SignInScreen', 'setup/StoreSetupScreen'];
  expect([...rows.map(row => row.file), ...beforeTheShop].map(file => `${file}.tsx`).sort()).toEqual(files.sort());
  expect(new Set(rows.map(row => row.path)).size).toBe(rows.length);
});
