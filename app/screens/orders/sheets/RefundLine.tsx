import type { OrderLine } from '@storefront/core/contract/orderRecord';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Copy } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFormats } from '../../../contexts/shop';

/** Past this many units, the number can be typed too. */
const MOST_STEPS = 9;

interface Props {
  line: OrderLine;
  qty: number;
  /** Undefined where there is nothing to ask. */
  restock?: boolean;
  onQty: (qty: number) => void;
  onRestock: (restock: boolean) => void;
}

export function RefundLine({ line, qty, restock, onQty, onRestock }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const left = remainingQty(line);

  return (
    <Stack gap="none">
      <Stack row>
        <Stack grow gap="none">
          <Copy bold numberOfLines={2}>
            {line.name}
          </Copy>
          <Copy variant="small" color="muted">
            {t('orders.refund.ofUnits', { count: left, amount: money(line.unitPrice) })}
          </Copy>
        </Stack>
        <Stepper name={line.name} value={qty} max={left} typable={left > MOST_STEPS} onChange={onQty} />
      </Stack>
      {restock !== undefined && (
        <SwitchRow
          label={t('orders.refund.restock')}
          spokenLabel={t('orders.refund.restockOf', { name: line.name })}
          value={restock && qty > 0}
          disabled={qty === 0}
          onChange={onRestock}
        />
      )}
    </Stack>
  );
}
