// Takes the manual's screenshots from the demo. Run it with `npm run screenshots`.
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { holdEvents, orderPages } from '../e2e/orderPages';
import { startCommand } from '../server/testing/process';
import { chromiumPath } from './browser.mjs';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };
// Orders of the sample shop.
const [PAID, SHORT, DELIVERY, REFUND_FAILED] = [1021, 1022, 1018, 1010].map(number => ({ number }));

type Scene = (orders: ReturnType<typeof orderPages>, page: Page) => Promise<unknown>;

const list: Scene = orders => orders.card(PAID).waitFor();
const detail: Scene = orders => orders.openDetail(PAID);
const shortage: Scene = orders => orders.openDetail(SHORT);
const refund: Scene = async orders => {
  await orders.openDetail(PAID);
  await orders.inDetail('Accept').click();
  await orders.inDetail('Mark ready').waitFor();
  await orders.toast.waitFor({ state: 'hidden' });
  await orders.fromMenu('Refund');
  await orders.preview.waitFor();
};
const failedRefund: Scene = async orders => {
  await orders.tab('Done').click();
  await orders.openDetail(REFUND_FAILED);
};
const delivery: Scene = async (orders, page) => {
  await orders.tab('In progress').click();
  await page.getByRole('checkbox', { name: /^Delivery/ }).click();
  await orders.step(DELIVERY, 'Request delivery').click();
  await page.getByRole('button', { name: /^Confirm/ }).waitFor();
};
const home: Scene = async (_, page) => {
  await page.getByTestId('tab-Home').click();
  await page.getByText('To prepare').first().waitFor();
};
const inProgress: Scene = async (orders, page) => {
  await orders.tab('In progress').click();
  await page.getByText('Today', { exact: true }).first().waitFor();
};
const takings: Scene = async (_, page) => {
  await page.getByTestId('tab-More').click();
  await page.getByRole('button', { name: /Takings/ }).click();
  await page.getByText('Cash').first().waitFor();
};

const PICTURES = {
  day: [home, inProgress, takings].map(scene => [PHONE, scene]),
  overview: [
    [PHONE, list],
    [TABLET, detail],
  ],
  steps: [list, detail, shortage].map(scene => [PHONE, scene]),
  exceptions: [refund, failedRefund, delivery].map(scene => [PHONE, scene]),
};

const browser = await chromium.launch({ executablePath: chromiumPath });

/** Each shot gets a new demo, and hears of no simulated order. */
async function shoot(viewport: typeof PHONE, scene: Scene): Promise<Buffer> {
  const demo = await startCommand(['demo', '--port', '0']);
  const page = await browser.newPage({ viewport, locale: 'en-US', deviceScaleFactor: 1.5, reducedMotion: 'reduce' });
  try {
    await holdEvents(page);
    await page.goto(`${demo.url}/app/`);
    // The sample shop opens with three alerts: its new orders, a refused refund and its booking requests.
    for (let left = 3; left > 0; left--) await page.getByRole('button', { name: 'Mark as seen' }).click();
    await page.getByTestId('tab-Orders').click();
    await scene(orderPages(page), page);
    await page.evaluate(() => document.fonts.ready);
    // Rows and counts are drawn over a few frames.
    await page.waitForTimeout(1000);
    return await page.screenshot({ animations: 'disabled' });
  } finally {
    await page.close();
    await demo.stop();
  }
}

for (const [name, scenes] of Object.entries(PICTURES)) {
  const shots = [];
  for (const [viewport, scene] of scenes) shots.push(await shoot(viewport, scene));
  const [gap, height] = [24, PHONE.height * 1.5];
  const widths = scenes.map(([viewport]) => viewport.width * 1.5 + gap);
  const leftOf = (index: number) => gap + widths.slice(0, index).reduce((sum, width) => sum + width, 0);
  await sharp({ create: { width: leftOf(shots.length), height: height + 2 * gap, channels: 3, background: '#cfd8dc' } })
    .composite(shots.map((input, index) => ({ input, left: leftOf(index), top: gap })))
    .png({ palette: true })
    .toFile(`docs/images/${name}.png`);
}
await browser.close();
