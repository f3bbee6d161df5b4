import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { onEachPhone } from '../../testing/phones';
import { renderScreen } from '../../testing/renderScreen';
import { InvoiceSheet } from './InvoiceSheet';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///invoice.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const paid = { cash: 400, terminal: 0, transfer: 0, gateway: 0, giftCard: 0 };
const ORDER = { id: 'o', status: 'fulfilled', subtotal: 1000, discount: 0, taxAdded: 0, refunds: [], paid, due: 600, invoiceNumber: 7 };
const INVOICE = {
  id: 'i',
  kind: 'invoice',
  number: 7,
  orderId: 'o',
  orderNumber: 1001,
  issuedOn: '2027-01-06',
  suppliedOn: null,
  corrects: null,
  seller: { name: 'Corner Pantry Ltd', address: '1 Market Street', taxNumber: null },
  buyer: { name: 'Maya <Chen>', address: null, taxNumber: null },
  taxMode: 'none',
  lines: [{ name: 'Rye', qty: 1, unitPrice: 1000, net: 1000, taxPercent: 0 }],
  taxes: [],
  total: 1000,
};

const press = async name => fireEvent.press(await screen.findByRole('button', { name }));

onEachPhone('an invoice', () => {
  test('is shared as a PDF, and mailed', async () => {
    jest.clearAllMocks();
    const replies = {
      'GET /health': { mail: true },
      'GET /stores/:id/orders/:orderId': ORDER,
      'POST /stores/:id/invoices/:invoiceId/mail': INVOICE,
    };
    await renderScreen(<InvoiceSheet opened={INVOICE} onClose={jest.fn()} />, { replies });
    await press('Share as PDF');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///invoice.pdf', expect.anything()));
    expect(printToFileAsync.mock.calls[0][0].html).toMatch(/Invoice 7.*Maya &lt;Chen&gt;.*Paid.*4\.00.*Due.*6\.00/s);
    await press('Mail to the buyer');
    expect(await screen.findAllByText('Invoice 7 is on its way')).not.toHaveLength(0);
  });
});
