import assert from 'node:assert/strict';

function isLike(value, shape) {
  if (!value || !shape || typeof shape !== 'object') return value === shape;
  if (Array.isArray(shape)) return value.length === shape.length && shape.every((item, index) => isLike(value[index], item));
  for (const key in shape) if (!isLike(value[key], shape[key])) return false;
  return true;
}

function trimmed(value, shape) {
  if (Array.isArray(value) && Array.isArray(shape)) return value.map((item, index) => trimmed(item, shape[index]));
  if (!value || !shape || typeof shape !== 'object') return value;
  return Object.fromEntries(Object.keys(shape).map(key => [key, trimmed(value[key], shape[key])]));
}

/** Fails unless `actual` has all that `expected` has. Lists must be equally long. */
export function expectLike(actual, expected, what: string) {
  if (isLike(actual, expected)) return;
  const difference = { actual: trimmed(actual, expected), expected, operator: 'deepStrictEqual' };
  throw new Error(`The server (+) and the model (-) differ on ${what}. ${new assert.AssertionError(difference).message}`);
}
