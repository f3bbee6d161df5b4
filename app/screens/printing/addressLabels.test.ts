import { addressLines } from './addressLabels';

test.each([
  ['8 Alder Lane, Apt 4, Portland, OR 97214', ['8 Alder Lane', 'Apt 4', 'Portland, OR 97214']],
  ['100 Main St, Springfield, IL, 62704', ['100 Main St', 'Springfield, IL, 62704']],
  ['12, rue de Rivoli, 75004 Paris', ['12, rue de Rivoli', '75004 Paris']],
  ['Av. Paulista, 1578, São Paulo', ['Av. Paulista, 1578', 'São Paulo']],
  ['Flat 2, Mill House\r\n\nLeeds LS1 4AP', ['Flat 2, Mill House', 'Leeds LS1 4AP']],
])('%j is written in lines', (deliveryAddress, lines) => {
  expect(addressLines({ customer: { name: 'Ann Lee' }, deliveryAddress })).toEqual(['Ann Lee', ...lines]);
});
