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
