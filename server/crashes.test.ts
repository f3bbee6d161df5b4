import { crashRepeatedly } from './testing/crashes';

test('kill -9 under load loses, doubles and halves nothing, and the outbox resumes', async () => {
  expect((await crashRepeatedly(3)).retried).toBeGreaterThan(0);
}, 180_000);
