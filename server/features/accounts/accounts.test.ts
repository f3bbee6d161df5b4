import { HOUR, MINUTE } from '@storefront/core/rules/time/durations';
import { clientFor } from '../../testing/client';
import { useTestServer } from '../../testing/server';
import { signIn } from '../../testing/shop';

const server = useTestServer();

const post = (path: string, body) => clientFor(server.url).send('POST', path, body);
const verify = async (email: string, code: string) => (await post('/auth/verify', { email, code })).status;
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const statusWith = async ({ accessToken }) => (await clientFor(server.url, accessToken).send('GET', '/account')).status;
const linkSecret = () => /&code=([a-z]{32})\n/.exec(server.mails.at(-1).text)[1];
async function askCode(email: string) {
  await post('/auth/email', { email });
  return server.codeFor(email.trim().toLowerCase());
}

test('a code works once, however the address and the code are typed', async () => {
  const code = await askCode('  Owner@Example.TEST ');
  expect(server.mails.at(-1).text).toContain(`${server.url}/app/sign-in#email=owner%40example.test&code=${linkSecret()}`);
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
  for (const secret of [tokens.accessToken, tokens.refreshToken, `"${code}"`, linkSecret()])
    expect(JSON.stringify(rows)).not.toContain(secret);
});

test.each([
  ['Arabic', 0x660],
  ['Persian', 0x6f0],
  ['Devanagari', 0x966],
  ['Thai', 0xe50],
  ['full-width', 0xff10],
])('a code in %s digits signs in', async (_script, zero) => {
  const code = await askCode('digits@example.test');
  expect(await verify('digits@example.test', `\u200f${code.replace(/\d/g, digit => String.fromCharCode(zero + Number(digit)))}`)).toBe(200);
});

test.each([
  ['Info@MU\u0308LLER.test', 'info@müller.test'],
  ['\u202aana@example.test\u202c\u200e ', 'ana@example.test'],
  ['li＠例子.test', 'li@例子.test'],
])('the address %j is taken as %s', async (typed, email) => {
  await post('/auth/email', { email: typed });
  const { body } = await post('/auth/verify', { email: typed, code: server.codeFor(email) });
  expect(await clientFor(server.url, body.accessToken).get('/account')).toMatchObject({ email });
});

test.each(['a@b.test, c@d.test', 'a@b..test', 'a b@c.test', 'a@b.test\r\nBcc: c', 'a@-b.test'])('%j is no address', async email => {
  expect((await post('/auth/email', { email })).status).toBe(422);
});

test("a mail's code and link are one sign-in, and a new mail ends the earlier code but not its link", async () => {
  const email = 'link@example.test';
  const ask = async () => ({ code: await askCode(email), link: linkSecret() });
  const [first, second, third] = [await ask(), await ask(), await ask()];
  expect(await verify('other@example.test', third.link)).toBe(422);
  expect([await verify(email, third.link), await verify(email, third.link), await verify(email, third.code)]).toEqual([200, 422, 422]);
  expect([await verify(email, second.code), await verify(email, second.link)]).toEqual([422, 200]);
  const fourth = await ask();
  expect([await verify(email, fourth.code), await verify(email, fourth.link)]).toEqual([200, 422]);
  server.advance(15 * MINUTE);
  expect(await verify(email, first.link)).toBe(422);
});

test('a lost phone is listed, and is signed out at once with the other sign-ins', async () => {
  const [tablet, neighbour] = [await signIn(server), await signIn(server)];
  const body = { email: tablet.email, code: await askCode(tablet.email) };
  const lost = await clientFor(server.url).post('/auth/verify', body, { 'user-agent': 'okhttp/4.12.0' });
  const { body: renewed } = await refresh(lost);
  expect((await tablet.get('/account/sign-ins')).items).toMatchObject([
    { current: true },
    { current: false, system: 'Android', browser: null },
  ]);

  const [, ...racing] = await Promise.all([tablet.post('/auth/sign-out-others'), refresh(renewed), refresh(renewed), refresh(renewed)]);
  for (const tokens of [lost, renewed, ...racing.filter(reply => reply.status === 200).map(reply => reply.body)])
    expect([await statusWith(tokens), (await refresh(tokens)).status]).toEqual([401, 401]);
  expect((await tablet.get('/account/sign-ins')).items).toMatchObject([{ current: true }]);
  expect(await statusWith(neighbour.tokens)).toBe(200);
});
