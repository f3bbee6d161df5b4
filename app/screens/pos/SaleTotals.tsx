import type { Totals } from '@storefront/core/rules/money/pricing';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Stack } from '../../components/Stack';
import { ValueRow } from '../../components/ValueRow';
import { useFormats } from '../../contexts/shop';

export function SaleTotals({ subtotal, discount, giftCardApplied, total }: Totals): ReactElement {
  const { money } = useFormats();
  return (
    <Stack gap="xs" testID="sale-totals">
      {subtotal !== total && <ValueRow label={t('pos.subtotal')} value={money(subtotal)} />}
      {discount > 0 && <ValueRow label={t('pos.discount')} value={money(-discount)} color="success" />}
      {giftCardApplied > 0 && <ValueRow label={t('pos.giftCard')} value={money(-giftCardApplied)} color="success" />}
      <ValueRow strong label={t('pos.total')} value={money(total)} />
    </Stack>
  );
}
