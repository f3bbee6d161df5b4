import { amountFormatter } from '@storefront/core/rules/money/amounts';

// Making a formatter costs more than the rest of a page or a mail.
const formatters = new Map<string, (amount: number) => string>();

export function priceText(amount: number, currency: string): string {
  const format = formatters.get(currency) ?? amountFormatter(currency);
  formatters.set(currency, format);
  return format(amount);
}
