import type { PayMethod, ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { subtotalOf } from '@storefront/core/rules/money/pricing';
import { addedTax } from '@storefront/core/rules/money/tax';
import type { EditPlan } from '@storefront/core/rules/orders/edits';
import { PAY_METHODS, remainingValue, tenderOf, wentBack } from '@storefront/core/rules/orders/orderMoney';
import { amountReturned, planRefund, type RefundPlan } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '../../../components/Copy';
import { MethodChoices } from '../../../components/form/LabelledChips';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useRead } from '../../../hooks/data/useRead';
import { listOfUnits, TENDER_ICONS, tendersUsed } from '../../../utils/orderWords';
import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';
import { useStockFates } from './goodsFate';

export function Effect({ icon, label, amount }: { icon: IconName; label: string; amount?: number }): ReactElement {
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

export function EffectList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="refund-preview" aria-live="polite" style={useStyles().box}>
      {children}
    </View>
  );
}

/** How the seller hands money back. Until they choose, it goes the way it came. */
export interface ViaChoice {
  via: PayMethod | undefined;
  onVia: (via: PayMethod) => void;
}

export function useVia(): ViaChoice {
  const [via, onVia] = useState<PayMethod>();
  return { via, onVia };
}

/** Where the money of a refund goes. */
function MoneyBack({ order, plan, via, onVia }: ViaChoice & { order: ShopOrder; plan: Pick<RefundPlan, 'to'> }): ReactElement {
  const giftCardId = (plan.to.giftCard > 0 && order.giftCardId) || '';
  const card = useRead('GET /stores/:id/gift-cards/:giftCardId', { params: { giftCardId }, enabled: !!giftCardId }).data;
  const parts = wentBack({ ...plan, via });
  const [way, ...otherWays] = PAY_METHODS.filter(method => parts[tenderOf(method)] > 0);
  return (
    <>
      {way && <MethodChoices label={t('orders.refund.via')} value={otherWays.length === 0 ? way : undefined} onChange={onVia} />}
      {tendersUsed(parts).map(tender => (
        <Effect
          key={tender}
          icon={TENDER_ICONS[tender]}
          label={t(tender === 'giftCard' && card?.status === 'void' ? 'orders.refund.toVoidCard' : `orders.refund.willGo.${tender}`)}
          amount={parts[tender]}
        />
      ))}
    </>
  );
}

/** What becomes of the units that leave an order. */
export function StockBack({ order, plan }: { order: ShopOrder; plan: Pick<RefundPlan, 'lines'> }): ReactElement[] {
  return useStockFates(order, plan).map(fate => <Effect key={fate.icon} {...fate} />);
}

/** The part of these units' price that an earlier refund by amount has already given back. */
const takenEarlier = ({ taxMode }: ShopOrder, { units, amount }: RefundPlan): number =>
  sumOf(units, line => line.net) + addedTax(units, taxMode) - amount;

type RefundProps = ViaChoice & { order: ShopOrder; plan: RefundPlan; kept?: number };

/** Says, before an action is sent, how much money goes where and what becomes of the stock. */
export function RefundPreview({ order, plan, kept = 0, ...payout }: RefundProps): ReactElement {
  const { money } = useFormats();
  const fullPrice = subtotalOf(plan.units);
  const discount = fullPrice - sumOf(plan.units, line => line.net);
  const tax = sumOf(plan.taxes, row => row.tax);
  const earlier = takenEarlier(order, plan) - kept;
  const lessDiscount = { price: money(fullPrice), discount: money(discount), code: order.couponCode ?? '' };
  const movesStock = plan.lines.some(line => line.restocked + line.writtenOff > 0);
  return (
    <EffectList>
      {discount > 0 && (
        <Effect icon="sell" label={t(order.couponCode ? 'orders.refund.lessCoupon' : 'orders.refund.lessDiscount', lessDiscount)} />
      )}
      {earlier > 0 && <Effect icon="history" label={t('orderChanges.refund.earlier', { amount: money(earlier) })} />}
      {kept > 0 && <Effect icon="savings" label={t('orderChanges.keep.kept')} amount={kept} />}
      <MoneyBack order={order} plan={plan} {...payout} />
      {plan.fromDue > 0 && <Effect icon="receipt-long" label={t('orders.refund.fromDue')} amount={plan.fromDue} />}
      {tax > 0 && <Effect icon="percent" label={t('sums.includesTax', { amount: money(tax) })} />}
      {plan.amount === 0 && <Effect icon="money-off" label={t('orders.refund.noMoney')} />}
      {!!order.invoiceNumber && plan.amount > 0 && <Effect icon="request-quote" label={t('invoices.creditNoteFollows')} />}
      <StockBack order={order} plan={plan} />
      {!movesStock && (plan.takesAll || order.status !== 'new') && <Effect icon="inventory-2" label={t('orders.refund.stockUnchanged')} />}
      {plan.takesAll && order.status === 'out_for_delivery' && <Effect icon="local-shipping" label={t('orders.refund.endsDelivery')} />}
    </EffectList>
  );
}

interface EditProps extends ViaChoice {
  order: ShopOrder;
  plan: EditPlan;
  /** False for a new order, which holds no stock until it is accepted. */
  takesStock: boolean;
  /** Must include each product that the edit adds. */
  products: ShopProduct[];
}

/** Says, before an edit is sent, what will be due or go back, and what stock moves. */
export function EditPreview({ order, plan: { added, grown, refund, due }, takesStock, products, ...payout }: EditProps): ReactElement {
  const counted = new Set<string | null>(products.flatMap(product => (product.madeToOrder ? [] : product.id)));
  const taken = takesStock && listOfUnits(added.filter(line => counted.has(line.productId)));
  const discount = grown.discount - order.discount;
  const { money } = useFormats();
  const tax = sumOf(grown.taxes, row => row.tax) - sumOf(refund?.taxes ?? [], row => row.tax);
  const value = remainingValue(grown) - (refund?.amount ?? 0);
  const earlier = takenEarlier(order, planRefund(order));
  const returned = refund ? amountReturned(refund) : 0;
  return (
    <EffectList>
      {discount > 0 && <Effect icon="sell" label={t('orderChanges.edit.addedDiscount')} amount={discount} />}
      {earlier > 0 && (
        <Effect
          icon="history"
          label={t(value === 0 ? 'sums.earlierTakesAll' : 'orderChanges.refund.earlier', { amount: money(earlier) })}
        />
      )}
      <Effect icon="functions" label={t('orderChanges.edit.newValue')} amount={value} />
      {tax > 0 && <Effect icon="percent" label={t('sums.includesTax', { amount: money(tax) })} />}
      {refund && <MoneyBack order={order} plan={refund} {...payout} />}
      {due > 0 && <Effect icon="receipt-long" label={t('orderChanges.edit.due')} amount={due} />}
      {due === 0 && returned === 0 && <Effect icon="money-off" label={t('orderChanges.edit.even')} />}
      {!!order.invoiceNumber && added.length > 0 && <Effect icon="request-quote" label={t('invoices.invoiceFollows')} />}
      {!!order.invoiceNumber && !!refund?.amount && <Effect icon="request-quote" label={t('invoices.creditNoteFollows')} />}
      {refund && <StockBack order={order} plan={refund} />}
      {!!taken && <Effect icon="outbox" label={t('orderChanges.edit.taken', { items: taken })} />}
    </EffectList>
  );
}

const useStyles = themedStyles(colors => ({
  box: { gap: SPACE.sm, padding: 12, borderRadius: RADIUS.md, backgroundColor: colors.background },
  effect: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', minWidth: 0 },
}));
