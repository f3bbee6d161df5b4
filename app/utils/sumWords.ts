import type { StatementRow } from '@storefront/core/contract/buyerOrder';
import type { CouponProblem } from '@storefront/core/rules/money/pricing';
import { t } from 'i18next';
import type { StoreFormats } from './formats';

/** "VAT 20%" */
export const rateLabel = ({ name, percent }: { name: string; percent: number }): string => t('sums.tax', { name, percent });

export function rowLabel({ kind, name = '', qty = 1, percent = 0 }: Omit<StatementRow, 'amount'>): string {
  if (kind === 'tax') return rateLabel({ name, percent });
  if (kind === 'charge') return qty > 1 ? t('sums.charges', { name, qty }) : name;
  return kind === 'discount' && name ? t('sums.coupon', { code: name }) : t(`sums.${kind}`);
}

export const includedLabel = (row: StatementRow): string => t('sums.included', { tax: rowLabel(row) });

/** Why a coupon or a gift card does not apply. `missing` is how much more the goods must come to. */
export type CodeProblem = { code: CouponProblem | 'gift_card_unusable'; missing?: number };

export const codeRefusal = ({ code, missing = 0 }: CodeProblem, money: StoreFormats['money']): string =>
  code === 'coupon_minimum' ? t('pos.problem.minimum', { amount: money(missing) }) : t(`refusals.${code}`);
