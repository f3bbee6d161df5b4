import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => readerUrl };

/** Left alone, expo-camera would fetch its barcode reader from a CDN. */
export async function loadCamera(): Promise<typeof import('expo-camera')> {
  (await import('barcode-detector')).prepareZXingModule({ overrides });
  return import('expo-camera');
}
