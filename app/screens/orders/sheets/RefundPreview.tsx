import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { RefundPlan } from '@storefront/core/rules/orders/refunds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Copy } from '../../../components/Copy';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { refundedItems, tendersUsed } from '../../../utils/orderWords';
import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';

const TENDER_ICONS = {
  cash: 'payments',
  terminal: 'point-of-sale',
  transfer: 'account-balance',
  gateway: 'credit-card',
  giftCard: 'card-giftcard',
} as const;

function Effect({ icon, label, amount }: { icon: IconName; label: string; amount?: number }): ReactElement {
  const { money } = useFormats();
  const styles = useStyles();
  return (
    <Stack row wrap style={styles.effect}>
      <Icon name={icon} size={18} />
      <Copy variant="small" numberOfLines={3} style={styles.label}>
        {label}
      </Copy>
      {amount !== undefined && <Copy bold>{money(amount)}</Copy>}
    </Stack>
  );
}

/** Says, before an action is sent, how much money goes where and what becomes of the stock. */
export function RefundPreview({ order, plan }: { order: ShopOrder; plan: RefundPlan }): ReactElement {
  const { t } = useTranslation();
  const restocked = refundedItems(order, plan, 'restocked');
  const writtenOff = refundedItems(order, plan, 'writtenOff');
  return (
    <View testID="refund-preview" aria-live="polite" style={useStyles().box}>
      {tendersUsed(plan.to).map(tender => (
        <Effect key={tender} icon={TENDER_ICONS[tender]} label={t(`orders.refund.willGo.${tender}`)} amount={plan.to[tender]} />
      ))}
      {plan.fromDue > 0 && <Effect icon="receipt-long" label={t('orders.refund.fromDue')} amount={plan.fromDue} />}
      {plan.amount === 0 && <Effect icon="money-off" label={t('orders.refund.noMoney')} />}
      {!!restocked && <Effect icon="inventory-2" label={t('orders.refund.restocked', { items: restocked })} />}
      {!!writtenOff && <Effect icon="delete-outline" label={t('orders.refund.writtenOff', { items: writtenOff })} />}
      {!restocked && !writtenOff && (plan.takesAll || order.status !== 'new') && (
        <Effect icon="inventory-2" label={t('orders.refund.stockUnchanged')} />
      )}
      {plan.takesAll && order.status === 'out_for_delivery' && <Effect icon="local-shipping" label={t('orders.refund.endsDelivery')} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: { gap: SPACE.sm, padding: 12, borderRadius: RADIUS.md, backgroundColor: colors.background },
  effect: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', minWidth: 0 },
}));
