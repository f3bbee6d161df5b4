import { expect, type Page } from '@playwright/test';

/** The parts of the Orders tab and of Order Detail, at either screen size. */
export function orderPages(page: Page) {
  const card = order => page.getByTestId(`order-${order.number}`);
  const detail = page.getByTestId('order-detail').filter({ visible: true }).last();
  const sheet = page.getByRole('dialog');
  return {
    card,
    detail,
    sheet,
    cards: page.getByTestId(/^order-\d+$/),
    preview: page.getByTestId('refund-preview'),
    toast: page.getByTestId('toast').last(),
    tab: (name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) }),
    step: (order, name: string) => card(order).getByRole('button', { name: `${name}, order #${order.number}` }),
    inDetail: (name: string) => detail.getByRole('button', { name, exact: true }),
    inSheet: (name: string) => sheet.getByRole('button', { name, exact: true }),
    async fromMenu(name: string | RegExp) {
      await detail.getByRole('button', { name: 'More actions' }).click();
      await sheet.getByRole('button', { name, exact: true }).click();
    },
    async openDetail(order) {
      await card(order).getByRole('button').first().click();
      await expect(detail).toContainText(`#${order.number}`);
    },
  };
}

/** Stops the event feed from answering, as on a phone that has not heard of a change yet. Call it before the app opens. */
export const holdEvents = (page: Page) => page.route(/\/events\?.*after=/, () => {});

/** The server acts on the next request to `path`, but its reply is lost, and so is each question about it until `mend` is called. */
export async function cutOffAfter(page: Page, path: string) {
  await page.route(path, route => route.fetch().then(() => route.abort()), { times: 1 });
  await page.route('**/account/writes?*', route => route.abort());
  return { mend: () => page.unroute('**/account/writes?*') };
}

/** Places an order and takes it through the given actions. */
export async function walk(shop, placing, ...actions: string[]) {
  let order = await placing;
  for (const action of actions) order = await shop.act(order, action);
  return order;
}
