import { readFileSync } from 'node:fs';
import semver from 'semver';

const read = name => JSON.parse(readFileSync(`${__dirname}/../${name}`, 'utf8'));

test('every package runs on the oldest Node that we name', () => {
  const oldest = semver.minVersion(read('package.json').engines.node);
  const tooNew = Object.entries(read('package-lock.json').packages).filter(
    ([, { engines }]) => engines?.node && !semver.satisfies(oldest, engines.node)
  );
  expect(tooNew.map(([name]) => name)).toEqual([]);
});
