import { sumOf } from '@storefront/core/rules/money/amounts';
import { blocksCharge, type BillProblem } from '@storefront/core/rules/till/tillBill';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FooterBar } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TapShield } from '../../components/TapShield';
import { useFormats } from '../../contexts/shop';
import { useOnline } from '../../hooks/data/useOnline';
import { useLargeText } from '../../hooks/ui/useLayout';
import { useTapPause } from '../../hooks/ui/useTapPause';
import { CartCustomer } from './AppliedRow';
import { CartProblem } from './CartProblem';
import type { BilledCart } from './useBill';

interface Props extends BilledCart {
  /** What stops the charge, or else what the seller should know of. */
  problem: BillProblem | undefined;
  disabled: boolean;
  busy: boolean;
  onCharge: () => void;
  /** Given while the cart itself is out of sight. */
  onViewCart?: () => void;
}

export function ChargeBar({ problem, disabled, busy, onCharge, onViewCart, ...priced }: Props): ReactElement {
  const { cart, bill } = priced;
  const { money } = useFormats();
  const isStacked = useLargeText();
  const count = sumOf(cart.lines, line => line.qty);
  const online = useOnline();
  // While the cart is hidden, Charge opens it to show a blocking problem. A warning does not stop Charge, so it shows here.
  const isShown = problem && !(onViewCart && blocksCharge(problem, online));
  const hasShifted = useTapPause(problem && 'id' in problem ? problem.id : problem?.code);
  return (
    <FooterBar>
      {isShown && (
        <TapShield up={hasShifted}>
          <CartProblem problem={problem} cart={cart} />
        </TapShield>
      )}
      {onViewCart && <CartCustomer {...priced} />}
      <Stack row={!isStacked}>
        {onViewCart && (
          <Button
            kind="secondary"
            icon={problem ? 'warning-amber' : 'shopping-cart'}
            label={count === 0 ? t('pos.cart') : t('packing.units', { count })}
            spokenLabel={t('pos.viewCart', { items: t('packing.units', { count }) })}
            onPress={onViewCart}
          />
        )}
        <Button
          grow={!isStacked}
          kind="pay"
          label={count === 0 ? t('pos.charge') : t('pos.chargeAmount', { amount: money(bill.total) })}
          disabled={count === 0 || disabled}
          busy={busy}
          onPress={onCharge}
        />
      </Stack>
    </FooterBar>
  );
}
