import type { Sums } from '@storefront/core/rules/orders/statement';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFormats } from '../contexts/shop';
import { includedLabel, rowLabel } from '../utils/sumWords';
import { ValueRow } from './ValueRow';

/** What a cart or an order comes to. With no discount, charge, tax or gift card, only the total shows. */
export function SumRows({ sums, giftCardEnding }: { sums: Sums; giftCardEnding?: string | null }): ReactElement {
  const formats = useFormats();
  const { rows, needsRows, giftCard, total, included } = sums;
  const signed = (amount: number): string => (amount < 0 ? t('orders.minus', { amount: formats.money(-amount) }) : formats.money(amount));
  const listed = (shown: Sums['rows'], labelOf: typeof includedLabel = rowLabel): ReactElement[] =>
    shown.map((row, index) => <ValueRow key={index} label={labelOf(row)} value={signed(row.amount)} />);
  return (
    <>
      {(needsRows || giftCard > 0) && listed(rows)}
      {giftCard > 0 && (
        <ValueRow
          label={giftCardEnding ? t('sums.giftCardEnding', { ending: giftCardEnding }) : t('sums.giftCard')}
          value={signed(-giftCard)}
        />
      )}
      <ValueRow strong label={t('sums.total')} value={signed(total)} />
      {listed(included, includedLabel)}
    </>
  );
}
