import { CLASH, mergeEdits } from './mergeEdits';
import { mergeHours } from './weeklyHours';

test.each([
  ['one side changed a value', 1, 1, 2, 2],
  ['both made the same change', 1, 2, 2, 2],
  ['both changed a value', 1, 2, 3, CLASH],
  ['an unreadable number is not a blank one', null, NaN, 3, CLASH],
  ['each changed another field', { a: 1, b: 1 }, { a: 2, b: 1 }, { a: 1, b: 2 }, { a: 2, b: 2 }],
  ['each added and removed items', ['a', 'b'], ['b', 'mine'], ['a', 'theirs'], ['theirs', 'mine']],
  [
    'each changed another field of an item',
    [{ id: 'x', a: 1, b: 1 }],
    [{ id: 'x', a: 2, b: 1 }],
    [{ id: 'x', a: 1, b: 2 }],
    [{ id: 'x', a: 2, b: 2 }],
  ],
  ['one edited the item that the other removed', [{ id: 'x', a: 1 }], [{ id: 'x', a: 2 }], [], CLASH],
  ['both edited an item with no id', [{ a: 1 }], [{ a: 2 }], [{ a: 3 }], CLASH],
])('two edits where %s', (_, before, mine, theirs, merged) => {
  expect(mergeEdits(before, mine, theirs)).toEqual(merged);
});

const open = (weekdays, start, end) => ({ weekdays, start: start * 60, end: end * 60 });

test.each([
  ['a closing time and a new day', [open([1, 2], 9, 18)], [open([1, 2, 6], 9, 17)], [open([1, 2], 9, 18), open([6], 9, 17)]],
  ['a closing time and an opening time', [open([1, 2], 9, 18)], [open([1, 2], 8, 17)], [open([1, 2], 8, 18)]],
  ['a day less and an evening more', [open([1], 9, 17)], [open([1, 2], 9, 17), open([1], 19, 21)], [open([1], 9, 17), open([1], 19, 21)]],
  ['two closing times', [open([1, 2], 9, 18)], [open([1, 2], 9, 16)], CLASH],
  ['a closing time before the new opening time', [open([1, 2], 9, 12)], [open([1, 2], 14, 17)], CLASH],
])('weekly hours with %s', (_, mine, theirs, merged) => {
  expect(mergeHours([open([1, 2], 9, 17)], mine, theirs)).toEqual(merged);
});
