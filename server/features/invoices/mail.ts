import type { ShopInvoice } from '@storefront/core/contract/invoices';
import {
  invoicePage,
  invoiceTitle,
  isReplaced,
  totalLabel,
  type InvoiceLanguage,
  type InvoiceToday,
} from '@storefront/core/rules/invoices/invoicePage';
import { INVOICE_WORDS } from '@storefront/core/rules/invoices/invoiceWords';
import { conflict, Refusal } from '@storefront/core/rules/refusal';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { priceText } from '../../priceText';
import type { StoreTx } from '../../store/storeWriter';
import { loadCustomer } from '../customers/queries';
import { loadOrder } from '../orders/queries';
import { loadStore } from '../stores/queries';

const STYLE = `<style>
body { max-width: 720px; font: 15px/1.4 sans-serif; }
h1, h2, p { margin: 0; }
h1, .shop, .total, .due { font-size: 18px; font-weight: 700; }
h2, th, .aside { color: #555; font-size: 13px; }
h1, h2, table { margin-top: 16px; }
table { width: 100%; margin-bottom: 16px; border-collapse: collapse; }
th, td { padding: 4px; border-bottom: 1px solid #ddd; text-align: left; vertical-align: top; }
.amount { text-align: right; white-space: nowrap; }
</style>`;

/** The invoice in short, for a mail program that shows no HTML. */
function plainText(invoice: ShopInvoice, { words, money }: InvoiceLanguage, { order, note }: InvoiceToday): string {
  const paragraphs = [
    [
      `${invoiceTitle(invoice)} from ${invoice.seller.name}, ${invoice.issuedOn}`,
      `${words.buyer} ${invoice.buyer.name}`,
      invoice.corrects && `${words.corrects} ${invoice.corrects}`,
    ],
    invoice.lines.map(line => `${line.qty} × ${line.name}: ${money(line.net)}`),
    [
      ...invoice.taxes.map(row => `${row.name} ${row.percent}% of ${money(row.base)}: ${money(row.tax)}`),
      `${totalLabel(invoice, words)}: ${money(invoice.total)}`,
    ],
    isReplaced(invoice, order) ? [`${words.replacedBy} ${order.invoiceNumber}`] : [`${words.due}: ${money(order.due)}`, note],
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}

/** The seller asks for this mail, so it goes even if the store's other mail to buyers is off. */
export async function queueInvoiceMail(tx: StoreTx, invoice: ShopInvoice, customerId: string): Promise<void> {
  const [store, order, customer] = [await loadStore(tx), await loadOrder(tx, invoice.orderId), await loadCustomer(tx, customerId)];
  if (!customer.email) throw conflict('no_email', 'This customer has no e-mail address.');
  if (!tx.backend.mailer) throw new Refusal(503, 'mail_unavailable', 'This server sends no mail. Print the invoice, or share it as a PDF.');
  const language: InvoiceLanguage = { words: INVOICE_WORDS, money: amount => priceText(amount, store.currency), day: day => day };
  const today = { order, today: storeDay(tx.now, store.timeZone), note: store.invoiceNote };
  const mail = {
    to: customer.email,
    subject: `${invoiceTitle(invoice)} from ${store.name}`,
    text: plainText(invoice, language, today),
    html: `<!doctype html><html lang="en"><head>${STYLE}</head><body>${invoicePage(invoice, language, today).html}</body></html>`,
  };
  tx.enqueue('orderMail', { orderId: order.id, mail });
}
