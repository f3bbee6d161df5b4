import { invalidField } from '@storefront/core/rules/refusal';
import { failureReason } from './failureReason';

test("a field's problem is told without the field's name in the API", () => {
  expect(failureReason(invalidField('wantedAt', 'That time has passed.'))).toBe('That time has passed.');
});
