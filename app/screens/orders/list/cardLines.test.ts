import { cardLines } from './cardLines';

const NOTE = 'Ring the bell. '.repeat(19);
const four = item => Array(4).fill(item);

test('long names with notes, and a long note of the buyer, share 14 lines', () => {
  const items = four({ label: 'Chocolate cake '.repeat(8), note: 'Happy birthday '.repeat(13) });
  expect(cardLines(items, NOTE)).toEqual({ label: 1, itemNote: 1, note: 5, isNoteCut: true });
  expect(cardLines(items, null)).toMatchObject({ label: 2, itemNote: 1, isNoteCut: false });
});

test('the same note is whole where the items leave it room', () => {
  expect(cardLines(four({ label: '2 × Rye loaf' }), NOTE)).toMatchObject({ label: 2, note: 8, isNoteCut: false });
});

test('a note of many short lines, or of wide letters, has a limit too', () => {
  const items = four({ label: '抹茶'.repeat(20) });
  expect(cardLines(items, 'no\n'.repeat(9))).toMatchObject({ note: 5, isNoteCut: true });
  expect(cardLines(items, '抹茶'.repeat(100)).note).toBe(6);
});
