export const sums = {
  goods: 'Subtotal',
  discount: 'Discount',
  coupon: 'Coupon {{code}}',
  charges: '{{name}} ({{qty}} times)',
  delivery: 'Delivery fee',
  lowered: 'Price lowered',
  tax: '{{name}} {{percent, number(maximumFractionDigits: 4)}}%',
  included: 'Includes {{tax}}',
  giftCard: 'Gift card',
  giftCardEnding: 'Gift card ··{{ending}}',
  total: 'Total',
} as const;
