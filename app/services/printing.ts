import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // How iOS reports that its print dialog was closed.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Null on the web, where the print dialog saves a PDF itself. */
export const sharePage: ((html: string) => Promise<void>) | null = async html => {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
