import { StackActions } from '@react-navigation/native';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { joinUnits } from '@storefront/core/rules/orders/orderItems';
import { statementOf } from '@storefront/core/rules/orders/statement';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { CustomerEntry } from '../../../components/customers/CustomerEntry';
import { AmountField } from '../../../components/form/AmountField';
import { DayTimeField } from '../../../components/form/DayTimeField';
import { Notice } from '../../../components/Notice';
import { useFormats, useShop } from '../../../contexts/shop';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import type { StackProps } from '../../../navigation/routes';
import { NO_CUSTOMER } from '../../../utils/customerValues';
import { listOfUnits } from '../../../utils/orderWords';
import { EntryPanes } from './EntryPanes';
import { AwaitCustomer, AwaitOrder } from './entryReads';
import { addressOf, HandoverCard } from './HandoverCard';
import { PaymentTermsCard } from './PaymentTermsCard';
import { useNewOrder, type NewOrderValues } from './useNewOrder';
import { WantedItemsCard } from './WantedItemsCard';

interface Start {
  preset?: Partial<NewOrderValues>;
  /** What an earlier order had that cannot be ordered again. */
  leftOut?: string;
}

function NewOrderForm({ preset, leftOut }: Start): ReactElement {
  const { money } = useFormats();
  const order = useNewOrder(preset, ({ id }): void => guard.leave(StackActions.replace('OrderDetail', { orderId: id })));
  const { form, cart, setQty, customerId, recognised } = order;
  const { ordering } = useShop();
  const hasFee = useWatch({ control: form.control, name: 'fulfilment' }) === 'delivery' && ordering.deliveryFee > 0;
  const guard = useLeaveGuard(form.formState.isDirty);
  const label = cart.lines.length > 0 ? t('newOrder.createFor', { amount: money(cart.total) }) : t('newOrder.create');

  return (
    <EntryPanes cart={cart} setQty={setQty} footer={<Button label={label} progress={order.progress} onPress={order.submit} />}>
      {showProducts => (
        <FormProvider {...form}>
          {!!leftOut && <Notice tone="warning" message={t('newOrder.leftOut', { items: leftOut })} />}
          <CustomerEntry />
          {(recognised?.isBusiness || recognised?.taxExempt) && (
            <Notice icon="business" message={t('newOrder.isKnown', { name: recognised.name })} />
          )}
          <WantedItemsCard order={order} onAdd={showProducts} />
          <HandoverCard customerId={customerId}>
            {hasFee && (
              <AmountField
                optional
                control={form.control}
                name="deliveryFee"
                label={t('ordering.deliveryFee')}
                hint={t('newOrder.feeHint')}
              />
            )}
            <DayTimeField control={form.control} name="wanted" label={t('due.wantedFor')} optional />
          </HandoverCard>
          <PaymentTermsCard control={form.control} cart={cart} />
          {guard.dialog}
        </FormProvider>
      )}
    </EntryPanes>
  );
}

function ForCustomer({ customerId, preset, leftOut }: Start & { customerId: string | null | undefined }): ReactElement {
  return (
    <AwaitCustomer id={customerId}>
      {saved => <NewOrderForm preset={{ ...preset, customer: { ...NO_CUSTOMER, saved: saved ?? null } }} leftOut={leftOut} />}
    </AwaitCustomer>
  );
}

/** The same products, at today's prices. The coupon and the gift card are not carried over. */
function repeatOf(order: ShopOrder, products: ShopProduct[]): Start {
  const onSale = new Map<string | null | undefined, ShopProduct>(
    products.filter(({ active }) => active).map(product => [product.id, product])
  );
  const units = joinUnits(statementOf(order).goods);
  const lines = [...new Set(units.map(({ productId }) => onSale.get(productId)))].flatMap(product => {
    // The form has one line for each product, so several notes become one.
    const own = units.filter(({ productId }) => productId === product?.id);
    const notes = own.flatMap(({ qty, note }) => (!note ? [] : own.length > 1 ? t('orders.units', { qty, name: note }) : note));
    return product ? { product, qty: sumOf(own, ({ qty }) => qty), note: notes.join('; ') } : [];
  });
  const { fulfilment, note, paymentMethod } = order;
  return {
    preset: { lines, fulfilment, ...addressOf(order), note: note ?? '', paymentMethod: paymentMethod === 'card' ? 'card' : 'cash' },
    leftOut: listOfUnits(units.filter(({ productId }) => !onSale.has(productId))),
  };
}

export default function NewOrderScreen({ route: { params } }: StackProps<'NewOrder'>): ReactElement {
  if (!params?.again) return <ForCustomer customerId={params?.customerId} />;
  return (
    <AwaitOrder id={params.again}>
      {(order, products) => <ForCustomer customerId={order.customerId} {...repeatOf(order, products)} />}
    </AwaitOrder>
  );
}
