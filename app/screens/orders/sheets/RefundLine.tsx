import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import type { OrderItem } from '@storefront/core/rules/orders/orderItems';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Copy } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { useFormats } from '../../../contexts/shop';
import { RestockSwitch, type GoodsFate } from './goodsFate';

/** Past this many units, the number can be typed too. */
const MOST_STEPS = 9;

interface Props {
  line: OrderItem;
  qty: number;
  fate: GoodsFate;
  onQty: (qty: number) => void;
}

export function RefundLine({ line, qty, fate, onQty }: Props): ReactElement {
  const { money } = useFormats();
  const left = remainingQty(line);

  return (
    <Stack gap="none">
      <Stack row>
        <Stack grow gap="none">
          <Copy bold>{line.name}</Copy>
          <Copy variant="small" color="muted">
            {t(line.net < line.unitPrice * line.qty ? 'orders.refund.ofDiscountedUnits' : 'orders.refund.ofUnits', {
              count: left,
              amount: money(line.unitPrice),
            })}
          </Copy>
        </Stack>
        <Stepper name={line.name} value={qty} max={left} typable={left > MOST_STEPS} onChange={onQty} />
      </Stack>
      <RestockSwitch line={line} qty={qty} fate={fate} />
    </Stack>
  );
}
