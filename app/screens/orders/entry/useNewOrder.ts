import type { CollectMethod, ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useController, useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { NO_DAY_TIME, readDayTime, type DayTime } from '../../../components/form/DayTimeField';
import { useServices } from '../../../contexts/services';
import { useFormats } from '../../../contexts/shop';
import { keepOrders } from '../../../services/orders/orderCache';
import { refreshReads } from '../../../services/api/reads';
import { showToast } from '../../../services/toasts';
import { namedCustomer, NO_CUSTOMER, type CustomerValues } from '../../../utils/customerValues';
import { showFieldErrors } from '../../../utils/formErrors';
import { dropoffOf, type HandoverValues } from './HandoverCard';
import { usePricedCart, withQty, type PricedCart, type WantedLine } from './usePricedCart';
import { useWrite, type WriteProgress } from '../../../hooks/data/useWrite';

export interface NewOrderValues extends CustomerValues, HandoverValues, Record<'couponCode' | 'giftCardCode', string> {
  lines: WantedLine[];
  wanted: DayTime;
  paymentMethod: CollectMethod;
}

export interface NewOrder {
  form: UseFormReturn<NewOrderValues>;
  cart: PricedCart;
  customerId: string | undefined;
  /** 0 removes the product. */
  setQty: (product: ShopProduct, qty: number) => void;
  linesError: string | undefined;
  submit: () => void;
  progress: WriteProgress;
}

const BLANK: NewOrderValues = {
  customer: NO_CUSTOMER,
  lines: [],
  fulfilment: 'pickup',
  deliveryAddress: '',
  pin: null,
  wanted: NO_DAY_TIME,
  paymentMethod: 'cash',
  couponCode: '',
  giftCardCode: '',
  note: '',
};

function checkLines({ length }: WantedLine[]): string | undefined {
  if (length === 0) return t('newOrder.noItems');
  return length > LIMITS.orderLines ? t('newOrder.tooManyItems', { most: LIMITS.orderLines }) : undefined;
}

export function useNewOrder(preset: Partial<NewOrderValues> | undefined, onCreated: (order: ShopOrder) => void): NewOrder {
  const { cache } = useServices();
  const formats = useFormats();
  const form = useForm({ defaultValues: { ...BLANK, ...preset } });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'lines', rules: { validate: checkLines } });
  const [customer, couponCode, giftCardCode] = useWatch({ control, name: ['customer.saved', 'couponCode', 'giftCardCode'] });
  const cart = usePricedCart(field.value, customer, couponCode, giftCardCode);

  const create = useWrite('POST /stores/:id/orders', {
    onDone(order) {
      keepOrders(cache, [order]);
      showToast({ title: t('newOrder.created', { number: order.number }) });
      onCreated(order);
    },
    onRefused(refusal) {
      // The form then shows the reason beside the product or the code.
      refreshReads(cache, ['/products', '/coupons', '/gift-cards']);
      if (refusal.code.startsWith('coupon_')) form.setFocus('couponCode');
      if (refusal.code === 'gift_card_unusable') form.setFocus('giftCardCode');
      return showFieldErrors(form, refusal);
    },
  });

  const setQty: NewOrder['setQty'] = (product, qty) => field.onChange(withQty(form.getValues('lines'), product, qty));

  const submit = form.handleSubmit(
    ({ customer, lines, deliveryAddress, pin, wanted, ...rest }) =>
      create.run({
        body: {
          ...rest,
          ...namedCustomer(customer),
          ...(rest.fulfilment === 'delivery' && dropoffOf({ deliveryAddress, pin })),
          wantedAt: readDayTime(wanted, formats).instant,
          lines: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
        },
      }),
    // The items have no field to take the focus, and may have scrolled out of sight.
    ({ lines }) => lines?.message && showToast({ tone: 'danger', title: lines.message })
  );

  return { form, cart, customerId: customer?.id, setQty, linesError: fieldState.error?.message, submit, progress: create };
}
