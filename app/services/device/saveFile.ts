import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const HTML = { mimeType: 'text/html', UTI: 'public.html' };

/** Offers a file to the phone's other apps, such as mail or files. */
export async function saveFile(name: `${string}.${'csv' | 'html'}`, content: ArrayBuffer | string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, name.endsWith('.csv') ? CSV : HTML);
}
