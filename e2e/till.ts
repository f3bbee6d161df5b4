import type { Page } from '@playwright/test';
import { button as buttonIn } from './controls';
import { expect } from './fixtures';

/** The seller's moves at the till, on a phone or a tablet. */
export function tillOn(page: Page) {
  const button = (name: string | RegExp) => buttonIn(page, name);
  const tile = (name: string) => button(new RegExp(`^${name}, `));
  const sheet = page.getByRole('dialog');
  const charge = () => button(/^Charge \S+$/).click();
  const nextSale = () => button('New sale').click();
  return {
    button,
    tile,
    sheet,
    charge,
    nextSale,
    totals: page.getByTestId('sale-totals').first(),
    async viewCart() {
      if (page.viewportSize().width < 768) await button(/^View cart/).click();
    },
    async enterCode(label: 'Coupon' | 'Gift card', code: string) {
      await page.getByRole('textbox', { name: label }).last().fill(code);
      await button(`Apply ${label}`).last().click();
    },
    async payBy(method: 'Cash' | 'Card' | 'Gift card') {
      await charge();
      await sheet.getByRole('tab', { name: method, exact: true }).click();
    },
    /** Taps each name's tile once, and takes the exact cash. It stops at the receipt. */
    async sellForCash(...names: string[]) {
      for (const name of names) await tile(name).click();
      await charge();
      await button(/^Take \S+ in cash$/).click();
      await expect(sheet.getByRole('heading', { name: 'Receipt' })).toBeVisible();
    },
  };
}

export const ordersOf = async shop => (await shop.seller.get(`${shop.path}/orders`)).items;

export async function loseSignal(page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller && localStorage['till-copy'] && localStorage['saved-reads']?.includes('newOrders')
  );
  await page.context().setOffline(true);
  await expect(page.getByText('Offline. Showing')).toBeVisible();
}
