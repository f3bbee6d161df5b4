import { taxOf } from '../../../core/testing/orderLives';
import { orderOf } from '../../../core/testing/orders';
import { statementText } from './statementText';

const linesFor = terms => statementText(orderOf([[2, 1000]], terms), 'USD').split('\n');

test('a mail states the fee and the tax, and a plain order only its total', () => {
  expect(linesFor({})).toEqual(['2 × Item 0', 'Total: $20.00']);
  expect(linesFor({ tax: taxOf('included', 25) })).toEqual(['2 × Item 0', 'Total: $20.00', 'Includes Rate 25 25%: $4.00']);
  expect(linesFor({ tax: taxOf('added', 10), fee: 500, gift: 750 }).slice(1)).toEqual([
    'Subtotal: $20.00',
    'Delivery: $5.00',
    'Rate 10 10%: $2.50',
    'Gift card: -$7.50',
    'Total: $20.00',
  ]);
});
