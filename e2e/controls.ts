import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string | RegExp) => scope.getByRole('button', { name, exact: true });

export const field = (scope: Page | Locator, name: string) => scope.getByRole('textbox', { name, exact: true });

/** What axe finds against WCAG AA on the page as it stands. */
export async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}
