import { sumOf } from '@storefront/core/rules/money/amounts';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { canTake } from '@storefront/core/rules/orders/transitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { SPACE } from '../../../utils/theme';
import { NextStepButton } from '../list/NextStepButton';
import { onlyRemoves } from '../sheets/RefundSheet';
import type { AboutOrder } from '../sheets/sheetKinds';

/** The next step, with the other steps that the transition table allows above it. */
export function OrderActions({ order, ask }: AboutOrder): ReactElement {
  const { t } = useTranslation();
  const mayRefund = canTake(order, 'refundAll') || (canTake(order, 'refundSome') && sumOf(order.lines, remainingQty) > 1);
  const others = [
    canTake(order, 'reject') && ({ kind: 'reject', label: t('orders.actions.reject') } as const),
    canTake(order, 'cancel') && ({ kind: 'cancel', label: t('orders.actions.cancel') } as const),
    mayRefund && ({ kind: 'refund', label: t(onlyRemoves(order) ? 'orders.actions.remove' : 'orders.actions.refund') } as const),
  ].filter(other => other !== false);

  return (
    <Stack>
      <Stack row wrap>
        {others.map(({ kind, label }) => (
          <Button key={kind} compact kind="secondary" label={label} style={styles.other} onPress={() => ask(kind, order)} />
        ))}
      </Stack>
      <NextStepButton order={order} ask={ask} />
    </Stack>
  );
}

const styles = StyleSheet.create({ other: { flexGrow: 1, paddingHorizontal: SPACE.sm } });
