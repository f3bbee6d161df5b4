import { clientFor } from '../../testing/client';
import { useTestServer } from '../../testing/server';
import { signIn } from '../../testing/shop';
import { HOUR, MINUTE } from '../../time';

const server = useTestServer();

const post = (path: string, body) => clientFor(server.url).send('POST', path, body);
const verify = async (email: string, code: string) => (await post('/auth/verify', { email, code })).status;
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }) => (await clientFor(server.url, accessToken).send('GET', '/account')).status;
async function askCode(email: string) {
  await post('/auth/email', { email });
  return server.codeFor(email.trim().toLowerCase());
}

test('a code works once, however the address and the code are typed', async () => {
  const code = await askCode('  Owner@Example.TEST ');
  expect(server.mails.at(-1).text).toContain(`${server.url}/app/sign-in#email=owner%40example.test&code=${code}`);
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`;
  expect(await post('/auth/verify', { email: 'OWNER@example.test', code: typed })).toMatchObject({ status: 200, body: { storeId: null } });
  expect(await post('/auth/verify', { email: 'owner@example.test', code })).toMatchObject({ status: 422, body: { code: 'wrong_code' } });
});

test.each([
  [4, 9, 200],
  [5, 0, 422],
  [0, 11, 422],
])('after %i wrong tries and %i minutes, the right code answers %i', async (tries, minutes, status) => {
  const code = await askCode('tries@example.test');
  await Promise.all(Array.from({ length: tries }, () => verify('tries@example.test', 'wrong')));
  server.advance(minutes * MINUTE);
  expect(await verify('tries@example.test', code)).toBe(status);
});

test('a refresh token works until its successor is used, so a lost reply signs nobody out', async () => {
  const { tokens } = await signIn(server);
  server.advance(2 * HOUR);
  expect(await statusWith(tokens)).toBe(401);
  await refresh(tokens);
  const { body: second } = await refresh(tokens);
  expect(second.refreshToken).not.toBe(tokens.refreshToken);
  expect(await statusWith(second)).toBe(200);
  expect((await refresh(tokens)).status).toBe(401);
  expect((await refresh(second)).status).toBe(200);
});

test('signing out on one phone leaves the other signed in', async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, phone.email);
  await phone.post('/auth/sign-out');
  expect([await statusWith(phone.tokens), (await refresh(phone.tokens)).status, await statusWith(tablet.tokens)]).toEqual([401, 401, 200]);
});

test('codes and tokens are stored only as hashes', async () => {
  const { tokens } = await signIn(server);
  const code = await askCode('hashed@example.test');
  const rows = await Promise.all(
    ['tokens', 'signInCodes'].map(table => server.backend.database.db.selectFrom(table).selectAll().execute())
  );
  for (const secret of [tokens.accessToken, tokens.refreshToken, `"${code}"`]) expect(JSON.stringify(rows)).not.toContain(secret);
});
