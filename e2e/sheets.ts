import type { Locator } from '@playwright/test';

/** Taps a button that opens the file picker, and picks a file with this text. */
export async function pickSheet(opener: Locator, text: string) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles({ name: 'products.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
