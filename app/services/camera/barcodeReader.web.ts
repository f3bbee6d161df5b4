import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => readerUrl };

/** Left alone, expo-camera would fetch its reader from a CDN. */
export async function prepareBarcodeReader(): Promise<void> {
  (await import('barcode-detector')).prepareZXingModule({ overrides });
}
