// Chromium, made to refuse what Safari refuses outside a tap.
import { expect, test } from './fixtures';

test('a tap before the first alert unlocks its sound, and gets the wake lock that was refused', async ({ page, shop, open }) => {
  await page.addInitScript(() => {
    const safari = (window['safari'] = { isUnlocked: false, hasSounded: false, refusals: 0, locks: 0 });
    const isInTap = () => window.event?.type === 'click';
    HTMLMediaElement.prototype.load = () => void (safari.isUnlocked ||= isInTap());
    HTMLMediaElement.prototype.play = async () => void (safari.hasSounded ||= safari.isUnlocked);
    navigator.wakeLock.request = async () => {
      if (!isInTap()) throw new DOMException(`Refusal ${++safari.refusals}`, 'NotAllowedError');
      safari.locks++;
      return { released: false, release: async () => void safari.locks-- } as WakeLockSentinel;
    };
  });
  const safari = () => page.evaluate(() => window['safari']);
  await open('settings');
  await page.getByRole('switch', { name: /screen on/ }).check();
  await page.goto(page.url().replace('settings', 'pos'));
  await expect.poll(safari).toMatchObject({ refusals: 1, locks: 0 });
  for (let taps = 0; taps < 2; taps++) await page.getByRole('heading').first().click();
  await expect.poll(safari).toMatchObject({ locks: 1 });

  await shop.place([[await shop.addProduct(), 1]]);
  await expect.poll(safari).toMatchObject({ hasSounded: true });
  await page.getByTestId('tab-More').click();
  await expect.poll(safari).toMatchObject({ locks: 0 });
});
