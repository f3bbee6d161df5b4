import type { StatementRow } from '@storefront/core/contract/buyerOrder';
import { t } from 'i18next';

/** "VAT 20%" */
export const rateLabel = ({ name, percent }: { name: string; percent: number }): string => t('sums.tax', { name, percent });

export function rowLabel({ kind, name = '', qty = 1, percent = 0 }: Omit<StatementRow, 'amount'>): string {
  if (kind === 'tax') return rateLabel({ name, percent });
  if (kind === 'charge') return qty > 1 ? t('sums.charges', { name, qty }) : name;
  return kind === 'discount' && name ? t('sums.coupon', { code: name }) : t(`sums.${kind}`);
}

export const includedLabel = (row: StatementRow): string => t('sums.included', { tax: rowLabel(row) });
