import type { ShopCoupon } from '@storefront/core/contract/coupons';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopProduct } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { couponProblem, goodsSubtotal, priceCart, productLine, unitPriceFor } from '@storefront/core/rules/money/pricing';
import { taxTermsFor } from '@storefront/core/rules/money/tax';
import { deliveryFeeOf } from '@storefront/core/rules/orders/deliveryFee';
import { sumsOfCart, type Sums } from '@storefront/core/rules/orders/statement';
import { Refusal } from '@storefront/core/rules/refusal';
import { cleanCouponCode, cleanGiftCardCode } from '@storefront/core/rules/text/codes';
import { useQueries } from '@tanstack/react-query';
import { useServices } from '../../../contexts/services';
import { useShop } from '../../../contexts/shop';
import { useRead } from '../../../hooks/data/useRead';
import { useSettled } from '../../../hooks/forms/useSettled';
import { useStoreDay } from '../../../hooks/ui/useClock';
import { readKey } from '../../../services/api/reads';
import type { CodeProblem } from '../../../utils/sumWords';

export interface WantedLine {
  product: ShopProduct;
  qty: number;
  note?: string;
}

export interface PricedLine extends WantedLine {
  unitPrice: number;
  /** Deleted or switched off since it was added. */
  withdrawn: boolean;
}

export interface PricedProducts {
  lines: PricedLine[];
  priceOf: (product: ShopProduct) => number;
}

export interface ProductChoice {
  cart: PricedProducts;
  /** 0 removes the product. */
  setQty: (product: ShopProduct, qty: number) => void;
}

export interface PricedCart extends PricedProducts {
  sums: Sums;
  total: number;
  couponProblem: CodeProblem | null;
  /** Null if there is no such card, and undefined while no code has been looked up. */
  giftCard: ShopGiftCard | null | undefined;
}

/** All of a new order's form that decides its price, beside its lines and its customer. */
export interface PriceChoices extends Pick<ShopOrder, 'fulfilment'>, Record<'couponCode' | 'giftCardCode', string> {
  /** Null means the store's own. */
  deliveryFee: number | null;
}

type Coded = { 'GET /stores/:id/coupons': ShopCoupon; 'GET /stores/:id/gift-cards': ShopGiftCard };

/** The record with a code: null if there is none, and undefined until that is known. */
function useByCode<R extends keyof Coded>(route: R, typed: string): Coded[R] | null | undefined {
  const code = useSettled(typed);
  const { data } = useRead<keyof Coded>(route, { query: { code: code.slice(0, LIMITS.code) }, enabled: code !== '', fresh: true });
  return data && code === typed ? ((data.items as Coded[R][])[0] ?? null) : undefined;
}

/** The lines with a product's count changed. 0 removes it. */
export function withQty(lines: WantedLine[], product: ShopProduct, qty: number): WantedLine[] {
  const all = lines.some(line => line.product.id === product.id) ? lines : [...lines, { product, qty }];
  return all.map(line => (line.product.id === product.id ? { ...line, qty } : line)).filter(line => line.qty > 0);
}

/** Products at a customer's prices. It follows prices and stock that change while the form is open. */
export function usePricedProducts(wanted: WantedLine[], customer: ShopCustomer | undefined): PricedProducts {
  const { api } = useServices();
  const { audience } = useShop();
  const products = useQueries({
    queries: wanted.map(({ product }) => {
      const [route, params] = ['GET /stores/:id/products/:productId', { productId: product.id }] as const;
      return { queryKey: readKey(route, { params }), queryFn: () => api.call(route, { params }), staleTime: 0 };
    }),
  });

  const priceOf = (product: ShopProduct): number => unitPriceFor(product, audience, customer);
  const lines = wanted.map(({ product: added, ...line }, index) => {
    const { data, error } = products[index] ?? {};
    const product = data && data.updatedAt >= added.updatedAt ? data : added;
    return {
      ...line,
      product,
      unitPrice: priceOf(product),
      withdrawn: !product.active || (error instanceof Refusal && error.status === 404),
    };
  });
  return { lines, priceOf };
}

/** What the server will charge for a new order, by the rules that it runs. */
export function usePricedCart(wanted: WantedLine[], customer: ShopCustomer | undefined, choices: PriceChoices): PricedCart {
  const { couponCode, giftCardCode, fulfilment, deliveryFee } = choices;
  const { tax, ordering } = useShop();
  const { today } = useStoreDay();
  const coupon = useByCode('GET /stores/:id/coupons', cleanCouponCode(couponCode));
  const giftCard = useByCode('GET /stores/:id/gift-cards', cleanGiftCardCode(giftCardCode));
  const { lines, priceOf } = usePricedProducts(wanted, customer);
  const drafts = lines.map(({ product, qty, unitPrice }) => productLine(product, qty, unitPrice));
  const problem = coupon === undefined ? null : couponProblem(coupon ?? undefined, drafts, today);
  const giftBalance = giftCard?.status === 'active' ? giftCard.balance : 0;
  const delivery = deliveryFeeOf(ordering, { fulfilment, deliveryFee: deliveryFee ?? undefined });
  const price = priceCart({ lines: drafts, tax: taxTermsFor(tax, customer), coupon: problem ? null : coupon, giftBalance, delivery });
  const missing = (coupon?.minSubtotal ?? 0) - goodsSubtotal(drafts);
  return { sums: sumsOfCart(price), total: price.total, lines, priceOf, couponProblem: problem && { code: problem, missing }, giftCard };
}
