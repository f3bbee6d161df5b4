import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import { ScannerSheet } from '../../components/ScannerSheet';
import { ScannerWindow } from '../../components/ScannerWindow';
import { onEachPhone } from '../../testing/phones';
import { renderScreen } from '../../testing/renderScreen';
import ProductEditorScreen from './ProductEditorScreen';

// Jest cannot run a dynamic import.
jest.mock('../../services/device/loadCamera', () => ({ loadCamera: async () => require('expo-camera') }));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: props => require('react').createElement('CameraView', { ...props, testID: 'camera' }),
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(mockUri) {
      this.arrayBuffer = async () => new ArrayBuffer(mockUri.endsWith('.1200x1600.jpeg') ? 64 : 0);
    }
  },
}));

const press = name => fireEvent.press(screen.getByRole('button', { name }));

onEachPhone('the camera', () => {
  test('granted, it reports a barcode once, however many frames show it', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    const onCode = jest.fn();
    await renderScreen(<ScannerSheet onCode={onCode} onClose={() => {}} />);
    const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
    act(() => [1, 2, 3].forEach(() => onBarcodeScanned({ data: '036000291452' })));
    expect(onCode.mock.calls).toEqual([['036000291452']]);
  });

  test('left on, it reports each label once, also through the listener that it started with', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    const onCodes = jest.fn();
    function Scans() {
      const [codes, setCodes] = useState([]);
      return <ScannerWindow onCode={code => (setCodes([...codes, code]), onCodes([...codes, code]))} />;
    }
    await renderScreen(<Scans />);
    const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
    const clock = jest.spyOn(Date, 'now');
    for (const [second, codes] of ['Aa', 'aA', 'A', 'A', 'B', 'B', 'A'].entries()) {
      clock.mockReturnValue(1e12 + second * 1000);
      for (const data of codes) act(() => onBarcodeScanned({ data }));
    }
    clock.mockRestore();
    expect(onCodes).toHaveBeenLastCalledWith(['A', 'B', 'A']);
  });

  test('denied, the barcode is typed by hand', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderScreen(ProductEditorScreen);
    press('Scan a barcode');
    await screen.findByRole('button', { name: 'Open settings' });
    expect(screen.queryByTestId('camera')).toBeNull();
    fireEvent.changeText(screen.getByLabelText('Type the code'), '036000291452');
    await act(async () => press('Use this code'));
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('036000291452');
  });

  test('granted, a HEIC photo is sent as the bytes of a smaller JPEG', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/loaf.heic', mimeType: 'image/heic' }] });
    const url = 'https://shop.test/photos/0f8fad5b-d9cb-469f-a165-70867728950e.jpg';
    const { requestsTo } = await renderScreen(ProductEditorScreen, { replies: { 'POST /uploads': { url } } });
    press('Take photo');
    await screen.findByRole('button', { name: 'Remove photo 1' });
    expect(requestsTo('POST /uploads').map(request => request.bytes.data.byteLength)).toEqual([64]);
  });

  test('denied, the seller is pointed to the photo library', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderScreen(ProductEditorScreen);
    press('Take photo');
    expect(await screen.findByText(/Add a photo from your library/)).toBeOnTheScreen();
  });
});
