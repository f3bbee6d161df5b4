import type { ShopProduct } from '@storefront/core/contract/products';
import { productLine, unitPriceFor } from '@storefront/core/rules/money/pricing';
import { taxTermsFor } from '@storefront/core/rules/money/tax';
import { planEdit } from '@storefront/core/rules/orders/edits';
import { amountReturned } from '@storefront/core/rules/orders/refunds';
import { unitsBeyondStock } from '@storefront/core/rules/orders/shortages';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button, SmallButton, type ButtonKind } from '../../../components/Button';
import { ChipChoices } from '../../../components/Chip';
import { Copy } from '../../../components/Copy';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { useFormats, useShop } from '../../../contexts/shop';
import { useOrderReload } from '../../../hooks/data/useOrder';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { useRead } from '../../../hooks/data/useRead';
import { refundedItems } from '../../../utils/orderWords';
import { itemToAdd } from './addedItems';
import { EditPreview, RefundPreview, useVia } from './RefundPreview';
import type { OrderSheetProps, SheetKind } from './sheetKinds';
import { shortProducts, type ShortProduct } from './shortProducts';
import { SubstituteSheet } from './SubstituteSheet';
import { useStepDone } from './undo';

interface Substitute {
  product: ShopProduct;
  atOwnPrice: boolean;
}

/** The ways to accept an order that stock cannot cover: with substitutes, or without the missing units. */
export function ShortageSheet({ order, readyBy, replacing: first, ask, onClose }: OrderSheetProps): ReactElement {
  const { money } = useFormats();
  const { audience, tax } = useShop();
  const reload = useOrderReload();
  const customerId = order.customerId ?? '';
  const customer = useRead('GET /stores/:id/customers/:customerId', { params: { customerId }, enabled: !!customerId }).data;
  const priceOf = (product: ShopProduct): number => unitPriceFor(product, audience, customer);
  // By the id of the short product.
  const [substitutes, setSubstitutes] = useState<Record<string, Substitute | undefined>>({});
  const [replacingId, setReplacingId] = useState(first);
  const substitute = (productId: string, chosen?: Substitute): void => setSubstitutes(last => ({ ...last, [productId]: chosen }));
  const payout = useVia();
  const accept = useOrderAction('POST /orders/:id/accept', {
    onDone: useStepDone('accept', onClose),
    // Stock has moved since the preview was drawn.
    onRefused: () => void reload(order.id),
  });

  const shorts = shortProducts(order);
  const lines = new Map(order.lines.map(line => [line.id, line]));
  const remove = unitsBeyondStock(order.lines, order.shortages ?? []);
  const add = remove.flatMap(({ lineId, qty }) => {
    const line = lines.get(lineId);
    const chosen = substitutes[line?.productId ?? ''];
    return line && chosen
      ? { ...productLine(chosen.product, qty, chosen.atOwnPrice ? priceOf(chosen.product) : line.unitPrice), note: line.note }
      : [];
  });
  const plan = planEdit(order, { add, remove, tax: taxTermsFor(tax, customer) });
  const leftOut = plan.refund?.lines.filter(({ lineId }) => !substitutes[lines.get(lineId)?.productId ?? '']) ?? [];

  const replacing = shorts.find(short => short.productId === replacingId);
  if (replacing) {
    const close = (): void => setReplacingId(undefined);
    const pick = (product: ShopProduct): void => {
      substitute(replacing.productId, { product, atOwnPrice: false });
      close();
    };
    return <SubstituteSheet order={plan.grown} short={replacing} priceOf={priceOf} onPick={pick} onClose={close} />;
  }

  function shortProduct({ productId, lineId, name, needed, available }: ShortProduct): ReactElement {
    const chosen = substitutes[productId];
    if (!chosen) {
      const label = t('orderChanges.replace.action');
      return (
        <Notice key={productId} tone="danger" title={name} message={t('orders.shortLine', { needed, available })}>
          <SmallButton icon="swap-horiz" label={label} spokenLabel={`${label} ${name}`} onPress={() => setReplacingId(productId)} />
        </Notice>
      );
    }
    const [same, own] = [lines.get(lineId)?.unitPrice ?? 0, priceOf(chosen.product)];
    const prices = [
      { value: false, label: t('orderChanges.replace.samePrice', { amount: money(same) }) },
      { value: true, label: t('orderChanges.replace.ownPrice', { amount: money(own) }) },
    ];
    const title = t('orders.units', { qty: needed - available, name: chosen.product.name });
    return (
      <Notice key={productId} icon="swap-horiz" title={title} message={t('orderChanges.replace.inPlaceOf', { name })}>
        {own !== same && (
          <ChipChoices
            label={t('orderChanges.replace.price')}
            choices={prices}
            value={chosen.atOwnPrice}
            onChange={atOwnPrice => substitute(productId, { ...chosen, atOwnPrice })}
          />
        )}
        <Button compact kind="quiet" label={t('orderChanges.replace.drop')} onPress={() => substitute(productId)} />
      </Notice>
    );
  }

  const returned = plan.refund ? amountReturned(plan.refund) : 0;
  const words = add.length > 0 ? 'orderChanges.replace' : 'orders.short';
  const acceptLabel = returned > 0 ? t(`${words}.acceptAndRefund`, { amount: money(returned) }) : t(`${words}.acceptRest`);
  const request = { readyBy, add: add.map(itemToAdd), remove, expectedStock: order.shortages, via: payout.via };
  const otherWay = (sheet: SheetKind, kind: ButtonKind, label: string): ReactElement => (
    <Button kind={kind} label={label} disabled={accept.busy} onPress={() => ask(sheet, order, { readyBy })} />
  );
  const choices = (
    <>
      {!plan.leavesNothing && (
        <Button
          label={plan.refund ? acceptLabel : t('orders.actions.accept')}
          progress={accept}
          onPress={() => accept.run(order, request)}
        />
      )}
      {plan.refund && otherWay('recount', 'secondary', t('orders.short.recount'))}
      {otherWay('reject', 'quietDanger', t('orders.close.reject.alone'))}
    </>
  );
  const title = t(plan.refund ? 'orders.short.title' : 'orders.short.coveredTitle', { number: order.number });
  const products = Object.values(substitutes).flatMap(chosen => chosen?.product ?? []);
  return (
    <ActionSheet title={title} onClose={onClose} sending={accept.busy} footer={choices}>
      <Stack>{plan.refund ? shorts.map(shortProduct) : <Notice tone="success" message={t('orders.short.covered')} />}</Stack>
      {plan.leavesNothing && <Copy color="muted">{t('orders.short.nothingLeft')}</Copy>}
      {plan.refund && !plan.leavesNothing && (
        <Stack>
          {leftOut.length > 0 && (
            <Copy variant="small">{t('orders.short.leftOut', { items: refundedItems(order, { lines: leftOut }, 'qty') })}</Copy>
          )}
          {add.length > 0 ? (
            <EditPreview takesStock order={order} plan={plan} products={products} {...payout} />
          ) : (
            <RefundPreview order={order} plan={plan.refund} {...payout} />
          )}
        </Stack>
      )}
    </ActionSheet>
  );
}
