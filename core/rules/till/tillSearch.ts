import type { TillItem } from '../../contract/pos';
import { barcodeKey, skuKey } from '../text/codes';
import { matchesSearch, searchTermsOf } from '../text/search';

const SHORTEST_BARCODE_PART = 4;

export function searchItems(items: TillItem[], query: string): TillItem[] {
  const terms = query ? searchTermsOf(query) : [];
  if (terms.length === 0) return items;
  const code = query.length >= SHORTEST_BARCODE_PART ? barcodeKey(query) : null;
  const hits = items.filter(item => matchesSearch(item.searchText, terms, 0) || (code !== null && item.barcodeKey?.includes(code)));
  // "tea" shows Tea before Steak.
  const byStart = new Set(hits.filter(item => matchesSearch(item.searchText, terms, -1)));
  return [...byStart, ...hits.filter(item => !byStart.has(item))];
}

/** The items that a scanned code names: by barcode, or else by SKU. */
export function itemsWithCode(items: TillItem[], code: string): TillItem[] {
  const key = barcodeKey(code);
  const byBarcode = items.filter(item => item.barcodeKey === key);
  const sku = skuKey(code);
  return byBarcode.length > 0 ? byBarcode : items.filter(item => item.sku && skuKey(item.sku) === sku);
}
