import { INVOICE_WORDS } from '@storefront/core/rules/invoices/invoiceWords';

export const invoices = {
  page: INVOICE_WORDS,
  title: 'Invoices',
  mail: 'Mail to the buyer',
  mailed: '{{title}} is on its way',

  details: 'Invoice details',
  askedOnce: 'These are saved for later invoices.',
  buyerName: 'Buyer’s name',
  buyerAddress: 'Billing address',
  buyerTaxNumber: 'Buyer’s tax number',
  legalName: 'Your shop’s legal name',
  shopTaxNumber: 'Your shop’s tax number',
  note: 'Note on invoices',
  noteHint: 'How to pay, such as bank details and terms.',
  issue: 'Issue invoice',
  correct: 'Correct names or addresses',
  correctHint: 'An invoice never changes. A credit note cancels this one, and a new one takes its place.',
  reissue: 'Credit and issue anew',

  creditNoteFollows: 'A credit note is issued',
  invoiceFollows: 'A further invoice is issued',

  statement: 'Statement',
  value: 'Value',
  balance: 'Balance',

  deleted_one: '{{count}} invoice goes too. The law may require you to keep it, so download it first.',
  deleted_other: '{{count}} invoices and credit notes go too. The law may require you to keep them, so download them first.',
  download: 'Download invoices',
} as const;
