import { sumOf } from '@storefront/core/rules/money/amounts';
import type { BillProblem } from '@storefront/core/rules/till/tillBill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import type { PricedCart } from './useBill';
import { useLargeText } from '../../hooks/ui/useLargeText';
import { SPACE, themedStyles } from '../../utils/theme';
import { CartProblem } from './CartProblem';

interface Props extends PricedCart {
  /** What stops the charge, or else what the seller should know of. */
  problem: BillProblem | undefined;
  disabled: boolean;
  onCharge: () => void;
  /** Given while the cart itself is out of sight. */
  onViewCart?: () => void;
}

export function ChargeBar({ cart, bill, problem, disabled, onCharge, onViewCart }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const isStacked = useLargeText();
  const count = sumOf(cart.lines, line => line.qty);
  return (
    <Stack style={useStyles().bar}>
      {!onViewCart && problem && <CartProblem problem={problem} cart={cart} />}
      <Stack row={!isStacked}>
        {onViewCart && (
          <Button
            kind="secondary"
            icon={problem ? 'warning-amber' : 'shopping-cart'}
            label={count === 0 ? t('pos.cart') : t('pos.items', { count })}
            spokenLabel={t('pos.viewCart', { items: t('pos.items', { count }) })}
            onPress={onViewCart}
          />
        )}
        <Button
          grow={!isStacked}
          kind="pay"
          label={count === 0 ? t('pos.charge') : t('pos.chargeAmount', { amount: money(bill.total) })}
          disabled={count === 0 || disabled}
          onPress={onCharge}
        />
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
