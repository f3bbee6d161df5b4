import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from './mail';

test('mail reaches a relay on this machine that offers TLS with its own certificate', async () => {
  // The relay warns that its certificate is not to be trusted, which is the point here.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const received = [];
  const relay = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { secure, envelope }, done) {
      received.push({ secure, to: envelope.rcptTo[0].address });
      stream.on('end', done).resume();
    },
  });
  const listener = relay.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const mailer = await smtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'shop@example.test');
  await mailer
    .send({ to: 'buyer@example.test', subject: 'Hello', text: 'Hello' })
    .finally(() => new Promise(closed => relay.close(closed)));
  expect(received).toEqual([{ secure: true, to: 'buyer@example.test' }]);
});

async function withRelay(options, work: (port: number) => Promise<void>) {
  const relay = new SMTPServer({ disabledCommands: ['STARTTLS'], disableReverseLookup: true, allowInsecureAuth: true, ...options });
  const listener = relay.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  await work(listener.address().port).finally(() => new Promise(closed => relay.close(closed)));
}

const HELLO = { to: 'buyer@example.test', subject: 'Hello', text: 'Hello' };

test('a password goes without TLS to this machine only', async () => {
  const onAuth = jest.fn((_login, _session, done) => done(null, { user: 'shop' }));
  await withRelay({ onAuth }, async port => {
    const sendTo = async host => (await smtpMailer(`smtp://shop:secret@${host}:${port}`, 'shop@example.test')).send(HELLO);
    // This reaches the same relay, by an address that does not count as loopback.
    await expect(sendTo('0.0.0.0')).rejects.toMatchObject({ code: 'ETLS' });
    expect(onAuth).not.toHaveBeenCalled();
    await sendTo('127.0.0.1');
    expect(onAuth).toHaveBeenCalledTimes(1);
  });
});

test('a mail that the server does not answer is broken off when the mailer closes', async () => {
  let mailer;
  await withRelay(
    { authOptional: true, closeTimeout: 1, onData: stream => stream.on('end', () => mailer.close()).resume() },
    async port => {
      mailer = await smtpMailer(`smtp://127.0.0.1:${port}`, 'shop@example.test');
      await expect(mailer.send(HELLO)).rejects.toMatchObject({ name: 'AbortError' });
    }
  );
});
