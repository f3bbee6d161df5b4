import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { useEffect } from 'react';
import { useTill } from '../../contexts/till';
import { onEachPhone } from '../../testing/phones';
import { renderScreen } from '../../testing/renderScreen';
import PosScreen from './PosScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}), dismissBrowser: jest.fn(async () => {}) }));
jest.mock('../../services/device/openCamera', () => ({
  openCamera: async () => ({ View: props => require('react').createElement('Camera', { ...props, testID: 'camera' }) }),
}));
jest.mock('../../hooks/ui/useTapPause', () => ({ useTapPause: () => false }));

const HONEY = { id: 'honey', name: 'Honey', price: 1000, stock: 5, lowStockAt: 0, barcodeKey: '00036000291452', searchText: ' honey' };
const TOTALS = { subtotal: 1000, discount: 0, giftCardApplied: 0, total: 1000, taxMode: 'none', taxes: [] };

function RunningTill(props) {
  const till = useTill();
  useEffect(() => till.run(), [till]);
  return <PosScreen {...props} />;
}

onEachPhone('the till', os => {
  test('scans with the camera, and takes a card through the checkout view', async () => {
    jest.clearAllMocks();
    let status = 'pending';
    const { requestsTo } = await renderScreen(RunningTill, {
      replies: {
        'POST /stores/:id/till': { items: [HONEY], coupons: [], giftCards: [], customers: [], cursor: 1, changedIds: null, counted: [] },
        'POST /pos/charge': { paymentRef: 'ref', checkoutUrl: 'http://127.0.0.1:8080/checkout/ref' },
        'GET /payments/:ref': () => ({ status }),
        'POST /pos/orders': ({ body }) => ({ ...body, number: 1001, ...TOTALS }),
      },
    });
    fireEvent.press(await screen.findByLabelText('Scan a barcode'));
    fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: '036000291452' });
    fireEvent.press(await screen.findByLabelText('Charge $10.00'));
    fireEvent.press(await screen.findByLabelText('Card'));
    fireEvent.press(await screen.findByLabelText('Charge $10.00 to card'));
    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith('https://shop.test/checkout/ref'));
    expect(requestsTo('POST /pos/orders')).toEqual([]);

    status = 'paid';
    await screen.findByText('Paid $10.00');
    const { offlineId } = requestsTo('POST /pos/charge')[0].body;
    expect(requestsTo('POST /pos/orders')).toMatchObject([{ body: { offlineId, paymentMethod: 'card', paymentRef: 'ref' } }]);
    expect(jest.mocked(dismissBrowser).mock.calls.length > 0).toBe(os === 'ios');
  });
});
