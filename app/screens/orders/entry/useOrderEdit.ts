import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { deliveryLine, productLine, type DraftLine } from '@storefront/core/rules/money/pricing';
import { taxTermsFor } from '@storefront/core/rules/money/tax';
import { planEdit, type EditPlan, type LineChanges } from '@storefront/core/rules/orders/edits';
import { joinPriced, type OrderItem } from '@storefront/core/rules/orders/orderItems';
import { editOrder } from '@storefront/core/rules/orders/orderSteps';
import { supplyOf, type StockLevels } from '@storefront/core/rules/orders/shortages';
import { Refusal } from '@storefront/core/rules/refusal';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useServices } from '../../../contexts/services';
import { useShop } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import type { WriteProgress } from '../../../hooks/data/useWrite';
import { useFeeOffer } from '../../../hooks/forms/useFeeOffer';
import { useRecordForm, type RecordForm } from '../../../hooks/forms/useRecordForm';
import { refreshReads } from '../../../services/api/reads';
import { showFieldErrors } from '../../../utils/failureReason';
import { itemToAdd } from '../sheets/addedItems';
import { unitsStillOn, useGoodsFate, type GoodsFate } from '../sheets/goodsFate';
import { useVia, type ViaChoice } from '../sheets/RefundPreview';
import type { OrderRecords } from './entryReads';
import { addressOf, dropoffOf, type HandoverValues } from './HandoverCard';
import { usePricedProducts, withQty, type ProductChoice, type WantedLine } from './usePricedCart';

/** An item that the order already has, with the count that the seller wants. */
export interface EditedLine {
  line: OrderItem;
  had: number;
  count: number;
  max: number;
  /** What each unit beyond the ordered ones costs. Undefined where no more can be had. */
  priceOfMore: number | undefined;
  setCount: (count: number) => void;
}

export interface OrderEditing extends ProductChoice {
  form: RecordForm<HandoverValues>['form'];
  /** The order's own and those that are being added. */
  products: ShopProduct[];
  kept: EditedLine[];
  fate: GoodsFate;
  payout: ViaChoice;
  /** Lines with only a name and a price, such as gift wrapping. */
  charges: DraftLine[];
  setCharges: (lines: DraftLine[]) => void;
  feeOffer: ReactNode;
  isChanged: boolean;
  /** Null while the lines are as they were, or past a limit. */
  plan: EditPlan | null;
  /** What the server would answer. */
  refusal: Refusal | null;
  save: () => void;
  progress: WriteProgress;
}

/** Runs the server's own step, and keeps its figures and its refusal. */
function rehearse(order: ShopOrder, changes: LineChanges, stock: StockLevels): Pick<OrderEditing, 'plan' | 'refusal'> {
  let plan: EditPlan | null = null;
  try {
    if (changes.add?.length || changes.remove?.length) plan = planEdit(order, changes);
    editOrder(order, changes, stock, { now: new Date().toISOString(), newId: uuid });
    return { plan, refusal: null };
  } catch (error) {
    if (error instanceof Refusal) return { plan, refusal: error };
    throw error;
  }
}

export function useOrderEdit({ order, products: own, customer }: OrderRecords, onSaved: (after: ShopOrder) => void): OrderEditing {
  const { cache } = useServices();
  const { tax, ordering } = useShop();
  const handover = { fulfilment: order.fulfilment, ...addressOf(order), note: order.note ?? '' };
  const { form, changes: handoverChanges } = useRecordForm<HandoverValues>(handover, { together: [['deliveryAddress', 'pin']] });
  const [way, typedAddress] = useWatch({ control: form.control, name: ['fulfilment', 'deliveryAddress'] });
  const [counts, setCounts] = useState<Record<string, number | undefined>>({});
  const [wanted, setWanted] = useState<WantedLine[]>([]);
  const [charges, setCharges] = useState<DraftLine[]>([]);
  const payout = useVia();
  const fate = useGoodsFate(order, false);
  const cart = usePricedProducts(wanted, customer);
  const { fee, offer: feeOffer } = useFeeOffer(order, way === 'delivery');

  const products = [...own, ...cart.lines.map(line => line.product)];
  const catalog = new Map<string | null, ShopProduct>(products.map(product => [product.id, product]));
  function priceOfMore({ kind, productId, unitPrice }: OrderItem): number | undefined {
    const product = catalog.get(productId);
    if (product?.active) return cart.priceOf(product);
    return kind === 'charge' ? unitPrice : undefined;
  }
  const kept = unitsStillOn(order).map(({ line, qty: had }): EditedLine => {
    const price = priceOfMore(line);
    const max = price === undefined ? had : LIMITS.quantity;
    const count = line.kind === 'delivery' && way === 'pickup' ? 0 : Math.min(counts[line.id] ?? had, max);
    return { line, had, count, max, priceOfMore: price, setCount: next => setCounts(last => ({ ...last, [line.id]: next })) };
  });

  const remove = fate.split(kept.map(({ line, had, count }) => ({ line, qty: Math.max(0, had - count) })));
  const gains: DraftLine[] = [
    ...kept.map(({ line, had, count, priceOfMore: unitPrice = 0 }) => {
      const { productId, name, note, taxPercent } = line;
      // A charge stores its tax percent and no rate id, so its rate is found by that percent.
      const taxRateId = productId ? catalog.get(productId)?.taxRateId : tax.rates.find(rate => rate.percent === taxPercent)?.id;
      return { productId, serviceId: null, name, note, unitPrice, qty: count - had, taxRateId };
    }),
    ...cart.lines.map(({ product, qty, unitPrice }) => productLine(product, qty, unitPrice)),
    ...charges,
  ];
  const add = joinPriced(gains.filter(({ qty }) => qty > 0));
  const stock = new Map(products.map(product => [product.id, supplyOf(product)]));

  const edit = useOrderAction('POST /orders/:id/edit', {
    onDone: onSaved,
    onRefused(refusal) {
      // The form then shows the reason beside the product.
      refreshReads(cache, ['/products']);
      return showFieldErrors(form, refusal);
    },
  });
  function send(): Promise<void> {
    const { deliveryAddress, pin, ...rest } = handoverChanges();
    const dropoff = way === 'delivery' && deliveryAddress !== undefined && dropoffOf(form.getValues());
    return edit.run(order, { ...rest, ...dropoff, add: add.map(itemToAdd), remove, via: payout.via, deliveryFee: fee || undefined });
  }

  const { dirtyFields } = form.formState;
  const isRerouted = dirtyFields.fulfilment || (way === 'delivery' && dirtyFields.deliveryAddress);
  return {
    form,
    cart,
    setQty: (product, qty) => setWanted(last => withQty(last, product, qty)),
    products,
    kept,
    fate,
    payout,
    charges,
    setCharges,
    feeOffer,
    isChanged: add.length + remove.length > 0 || !!(isRerouted || dirtyFields.note),
    ...rehearse(
      { ...order, fulfilment: way, deliveryAddress: typedAddress },
      { add: fee > 0 ? [...add, deliveryLine(fee, ordering.deliveryTaxRateId)] : add, remove, tax: taxTermsFor(tax, customer) },
      stock
    ),
    save: () => void form.handleSubmit(send)(),
    progress: edit,
  };
}
