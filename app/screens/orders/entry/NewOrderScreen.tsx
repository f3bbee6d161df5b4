import { StackActions } from '@react-navigation/native';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopProduct } from '@storefront/core/contract/products';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { joinUnits, type Units } from '@storefront/core/rules/orders/orderItems';
import { statementOf } from '@storefront/core/rules/orders/statement';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { CustomerEntry } from '../../../components/customers/CustomerEntry';
import { DayTimeField } from '../../../components/form/DateFields';
import { AmountField } from '../../../components/form/NumberFields';
import { Notice } from '../../../components/Notice';
import { useFormats, useShop } from '../../../contexts/shop';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import type { StackProps } from '../../../navigation/routes';
import { NO_CUSTOMER } from '../../../utils/customerValues';
import { listOfUnits } from '../../../utils/orderWords';
import { EntryPanes } from './EntryPanes';
import { AwaitCustomer, AwaitOrder, type OrderRecords } from './entryReads';
import { addressOf, HandoverCard } from './HandoverCard';
import { PaymentTermsCard } from './PaymentTermsCard';
import { useNewOrder, type NewOrderValues } from './useNewOrder';
import { WantedItemsCard } from './WantedItemsCard';

interface Start {
  customer?: ShopCustomer;
  preset?: Partial<NewOrderValues>;
  /** What an earlier order had that cannot be ordered again. */
  leftOut?: string;
}

function NewOrderForm({ customer, preset, leftOut }: Start): ReactElement {
  const { money } = useFormats();
  const start = { ...preset, customer: { ...NO_CUSTOMER, saved: customer ?? null } };
  const order = useNewOrder(start, ({ id }): void => guard.leave(StackActions.replace('OrderDetail', { orderId: id })));
  const { form, cart, setQty, customer: named } = order;
  const { control } = form;
  const { ordering } = useShop();
  const hasFee = useWatch({ control, name: 'fulfilment' }) === 'delivery' && ordering.deliveryFee > 0;
  const guard = useLeaveGuard(form.formState.isDirty);
  const label = cart.lines.length > 0 ? t('newOrder.createFor', { amount: money(cart.total) }) : t('newOrder.create');

  return (
    <EntryPanes cart={cart} setQty={setQty} footer={<Button label={label} progress={order.progress} onPress={order.submit} />}>
      {showProducts => (
        <FormProvider {...form}>
          {!!leftOut && <Notice tone="warning" message={t('newOrder.leftOut', { items: leftOut })} />}
          <CustomerEntry />
          {order.isRecognised && (named?.isBusiness || named?.taxExempt) && (
            <Notice icon="business" message={t('newOrder.isKnown', { name: named.name })} />
          )}
          <WantedItemsCard order={order} onAdd={showProducts} />
          <HandoverCard customerId={named?.id}>
            {hasFee && (
              <AmountField optional control={control} name="deliveryFee" label={t('ordering.deliveryFee')} hint={t('newOrder.feeHint')} />
            )}
            <DayTimeField control={control} name="wanted" label={t('due.wantedFor')} optional />
          </HandoverCard>
          <PaymentTermsCard control={control} cart={cart} />
          {guard.dialog}
        </FormProvider>
      )}
    </EntryPanes>
  );
}

/** The same products, at today's prices. The coupon and the gift card are not carried over. */
function repeatOf({ order, products, customer }: OrderRecords): Start {
  const onSale = ({ productId }: Units): ShopProduct | undefined => products.find(({ id, active }) => active && id === productId);
  const units = joinUnits(statementOf(order).goods);
  const lines = [...new Set(units.map(onSale))].flatMap(product => {
    // The form has one line for each product, so several notes become one.
    const own = units.filter(({ productId }) => productId === product?.id);
    const notes = own.flatMap(({ qty, note }) => (!note ? [] : own.length > 1 ? t('orders.units', { qty, name: note }) : note));
    return product ? { product, qty: sumOf(own, ({ qty }) => qty), note: notes.join('; ') } : [];
  });
  const { fulfilment, note, paymentMethod } = order;
  return {
    customer,
    preset: { lines, fulfilment, ...addressOf(order), note: note ?? '', paymentMethod: paymentMethod === 'card' ? 'card' : 'cash' },
    leftOut: listOfUnits(units.filter(line => !onSale(line))),
  };
}

export default function NewOrderScreen({ route: { params } }: StackProps<'NewOrder'>): ReactElement {
  if (params?.again) return <AwaitOrder id={params.again}>{records => <NewOrderForm {...repeatOf(records)} />}</AwaitOrder>;
  return <AwaitCustomer id={params?.customerId}>{customer => <NewOrderForm customer={customer} />}</AwaitCustomer>;
}
