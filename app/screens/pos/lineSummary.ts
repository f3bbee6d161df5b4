import { t } from 'i18next';

/** "2 × Sourdough loaf, 1 × Jam" */
export const lineSummary = (lines: readonly { qty: number; name: string }[]): string =>
  lines.map(({ qty, name }) => t('pos.receipt.line', { qty, name })).join(', ');
