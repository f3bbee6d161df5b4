import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** In points. iOS takes a page's margins from here, and Android from its style sheet. */
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** The paper of the phone's region, in points. Left to itself, expo-print takes US Letter everywhere. */
const paper = (): { width: number; height: number } =>
  LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? { width: 612, height: 792 } : { width: 595, height: 842 };

export async function printPage(html: string): Promise<void> {
  await printAsync({ html, margins, ...paper() }).catch((error: { code?: string }) => {
    // How iOS reports that its print dialog was closed.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Null on the web, where the print dialog saves a PDF itself. */
export const sharePage: ((html: string) => Promise<void>) | null = async html => {
  const { uri } = await printToFileAsync({ html, margins, ...paper() });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
