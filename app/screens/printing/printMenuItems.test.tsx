import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { onEachPhone } from '../../testing/phones';
import { renderScreen } from '../../testing/renderScreen';
import { PackingSlipItem } from './printMenuItems';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn(async () => ({ uri: 'file:///slip.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../utils/log', () => ({ log: { warn: jest.fn() } }));

const ORDER = {
  number: 1001,
  status: 'accepted',
  fulfilment: 'pickup',
  customer: { name: 'Maya <Chen>' },
  lines: [{ name: 'Rye', qty: 2, refundedQty: 0 }],
  due: 0,
  createdAt: '2027-01-06T04:00:00.000Z',
};

async function choose(name) {
  await renderScreen(<PackingSlipItem order={ORDER} />);
  fireEvent.press(screen.getByRole('button', { name: 'Packing slip' }));
  fireEvent.press(screen.getByRole('button', { name }));
}
const sheetCloses = () => waitFor(() => expect(screen.queryAllByText('Print').length).toBe(0));

onEachPhone('the packing slip', () => {
  beforeEach(() => jest.clearAllMocks());

  test("is shared as a PDF, on the store's clock", async () => {
    await choose('Share as PDF');
    await sheetCloses();
    expect(printToFileAsync.mock.calls[0][0].html).toMatch(/Placed Jan 5.*For pickup.*Maya &lt;Chen&gt;.*Nothing to collect/s);
    expect(shareAsync).toHaveBeenCalledWith('file:///slip.pdf', expect.objectContaining({ mimeType: 'application/pdf' }));
  });

  test.each([
    ['DE', { width: 595, height: 842 }],
    ['US', { width: 612, height: 792 }],
  ])('is laid out for the paper used in %s', async (regionCode, size) => {
    jest.spyOn(require('expo-localization'), 'getLocales').mockReturnValue([{ languageTag: 'en-US', regionCode }]);
    await choose('Share as PDF');
    await sheetCloses();
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(size));
  });

  test('takes a closed print dialog as no failure', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    await choose('Print');
    await sheetCloses();
    expect(screen.queryByText(/could not be made/)).toBeNull();
  });

  test('says when printing fails, and can be tried again', async () => {
    printAsync.mockRejectedValue(new Error('No printer'));
    await choose('Print');
    await screen.findAllByText(/could not be made/);
    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
  });
});
