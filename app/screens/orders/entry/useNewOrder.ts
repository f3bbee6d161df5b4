import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { CollectMethod, ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { isAfterToday } from '@storefront/core/rules/orders/orderTimes';
import { t } from 'i18next';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { NO_DAY_TIME, readDayTime, type DayTime } from '../../../components/form/DateFields';
import { useField } from '../../../components/form/FieldFrame';
import { useServices } from '../../../contexts/services';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { useRead } from '../../../hooks/data/useRead';
import { useWrite, type WriteProgress } from '../../../hooks/data/useWrite';
import { useSettled } from '../../../hooks/forms/useSettled';
import { readKey, refreshRead, refreshReads } from '../../../services/api/reads';
import { keepOrders } from '../../../services/orders/orderCache';
import { showToast } from '../../../services/toasts';
import { namedCustomer, NO_CUSTOMER, type CustomerValues } from '../../../utils/customerValues';
import { showFieldErrors } from '../../../utils/failureReason';
import { dropoffOf, type HandoverValues } from './HandoverCard';
import { usePricedCart, withQty, type PriceChoices, type PricedCart, type ProductChoice, type WantedLine } from './usePricedCart';

export interface NewOrderValues extends CustomerValues, HandoverValues, PriceChoices {
  lines: WantedLine[];
  wanted: DayTime;
  paymentMethod: CollectMethod;
}

interface NamedCustomer {
  customer: ShopCustomer | undefined;
  /** The seller picked nobody, but the typed name and phone mean this saved customer. */
  isRecognised: boolean;
}

export interface NewOrder extends ProductChoice, NamedCustomer {
  form: UseFormReturn<NewOrderValues>;
  cart: PricedCart;
  setNote: (product: ShopProduct, note: string) => void;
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
  deliveryFee: null,
  wanted: NO_DAY_TIME,
  paymentMethod: 'cash',
  couponCode: '',
  giftCardCode: '',
  note: '',
};

function checkLines(lines: WantedLine[]): string | undefined {
  if (lines.length === 0) return t('newOrder.noItems');
  // Order again joins a product's notes, which may then be too long.
  const wordy = lines.find(({ note = '' }) => note.length > LIMITS.lineNote);
  if (wordy) return t('newOrder.longNote', { name: wordy.product.name, most: LIMITS.lineNote });
  return lines.length > LIMITS.orderLines ? t('newOrder.tooManyItems', { most: LIMITS.orderLines }) : undefined;
}

function useNamedCustomer({ saved, ...typed }: CustomerValues['customer']): NamedCustomer {
  const query = { name: useSettled(typed.name.trim()).slice(0, LIMITS.name), phone: useSettled(typed.phone.trim()).slice(0, LIMITS.phone) };
  const enabled = !saved && query.name !== '';
  const alike = useRead('GET /stores/:id/customers-like', { query, enabled, fresh: true }).data;
  const params = { customerId: saved?.id ?? '' };
  // A picked customer may become a business while the form is open.
  const picked = useRead('GET /stores/:id/customers/:customerId', { params, enabled: !!saved, fresh: true }).data;
  return { customer: picked ?? saved ?? ((enabled && alike?.same) || undefined), isRecognised: !saved };
}

export function useNewOrder(preset: Partial<NewOrderValues>, onCreated: (order: ShopOrder) => void): NewOrder {
  const { cache } = useServices();
  const formats = useFormats();
  const form = useForm({ defaultValues: { ...BLANK, ...preset } });
  const { control } = form;
  const field = useField({ control, name: 'lines', rules: { validate: checkLines } });
  const [named, couponCode, giftCardCode, fulfilment, deliveryFee] = useWatch({
    control,
    name: ['customer', 'couponCode', 'giftCardCode', 'fulfilment', 'deliveryFee'],
  });
  const { customer, isRecognised } = useNamedCustomer(named);
  const cart = usePricedCart(field.value, customer, { couponCode, giftCardCode, fulfilment, deliveryFee });

  const accept = useOrderAction('POST /orders/:id/accept', {
    onDone: ({ number }) => showToast({ title: t('newOrder.accepted', { number }) }),
    // The order's own screen shows what is short.
    onRefused: ({ code }) => code === 'short_stock',
  });
  const create = useWrite('POST /stores/:id/orders', {
    async onDone(order) {
      keepOrders(cache, [order]);
      showToast({ title: t('newOrder.created', { number: order.number }) });
      // Whoever types in an order for today has agreed to it.
      if (!order.shortages?.length && !isAfterToday(order.dueAt, { now: order.createdAt, zone: formats.timeZone })) await accept.run(order);
      onCreated(order);
    },
    onRefused(refusal) {
      // The form then shows the reason beside the product or the code.
      refreshReads(cache, ['/products', '/coupons', '/gift-cards', '/customers']);
      if (refusal.code === 'price_changed') {
        refreshRead(cache, readKey('GET /stores/:id'));
        showToast({ tone: 'danger', title: t('newOrder.priceChanged'), detail: refusal.message });
        return true;
      }
      if (refusal.code.startsWith('coupon_')) form.setFocus('couponCode');
      if (refusal.code === 'gift_card_unusable') form.setFocus('giftCardCode');
      return showFieldErrors(form, refusal);
    },
  });

  const setQty: NewOrder['setQty'] = (product, qty) => field.onChange(withQty(form.getValues('lines'), product, qty));
  const setNote: NewOrder['setNote'] = ({ id }, note) =>
    field.onChange(form.getValues('lines').map(line => (line.product.id === id ? { ...line, note } : line)));

  const submit = form.handleSubmit(
    ({ customer, lines, deliveryAddress, pin, wanted, deliveryFee, ...rest }) =>
      create.run({
        body: {
          ...rest,
          ...namedCustomer(customer),
          ...(rest.fulfilment === 'delivery' && { ...dropoffOf({ deliveryAddress, pin }), deliveryFee: deliveryFee ?? undefined }),
          wantedAt: readDayTime(wanted, formats).instant,
          lines: lines.map(({ product, qty, note }) => ({ productId: product.id, qty, note })),
          expectedTotal: cart.total,
        },
      }),
    // The items have no field to take the focus, and may have scrolled out of sight.
    ({ lines }) => lines?.message && showToast({ tone: 'danger', title: lines.message })
  );

  const progress = accept.busy ? accept : create;
  return { form, cart, customer, isRecognised, setQty, setNote, linesError: field.error, submit, progress };
}
