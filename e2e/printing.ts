import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';

/** Stands in for the print dialog. Call it before the app opens. It returns a reader of each printed page's text, from Chromium's PDF. */
export async function catchPrinting(page: Page) {
  await page.addInitScript(() => {
    const frameWindow = Object.getOwnPropertyDescriptor(HTMLIFrameElement.prototype, 'contentWindow').get;
    Object.defineProperty(HTMLIFrameElement.prototype, 'contentWindow', {
      get() {
        const frame = frameWindow.call(this);
        return Object.assign(frame, { print: () => (this.dataset.printed = frame.document.title) });
      },
    });
  });
  return async (size: Parameters<Page['pdf']>[0] = { format: 'A4' }) => {
    const frame = page.locator('iframe[data-printed]');
    await expect(frame).toBeAttached();
    const paper = await page.context().newPage();
    await paper.setContent(await frame.getAttribute('srcdoc'));
    const { text } = await extractText(new Uint8Array(await paper.pdf(size)));
    await paper.close();
    return text.map(words => words.replace(/\s+/g, ' '));
  };
}
