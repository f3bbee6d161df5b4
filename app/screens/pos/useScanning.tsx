import { useIsFocused } from '@react-navigation/native';
import type { TillItem } from '@storefront/core/contract/pos';
import { cleanGiftCardCode } from '@storefront/core/rules/text/codes';
import { itemsWithCode } from '@storefront/core/rules/till/tillSearch';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ScannerSheet } from '../../components/ScannerSheet';
import { useFormats } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { LOOKS_SCANNED, type ScanListener } from '../../hooks/forms/useScanGuard';
import { showToast } from '../../services/toasts';
import { ItemChoices } from './ItemChoices';
import type { BilledCart } from './useBill';
import { useKeyboardScanner } from './useKeyboardScanner';

const MOST_CHOICES = 20;

export interface Scanning extends ScanListener {
  openCamera(): void;
  /** Takes what was entered in the search field, if it is a barcode or a SKU. */
  takeIfCode(text: string): boolean;
  sheets: ReactElement;
}

/** Puts scanned items and gift cards in the cart, whatever the till shows. `onItem` is called first, so that a receipt can make way. */
export function useScanning(items: TillItem[], priced: BilledCart, onItem: () => void): Scanning {
  const { cart, shelf } = priced;
  const { money } = useFormats();
  const { counter } = useTill();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [choices, setChoices] = useState<TillItem[] | null>(null);

  function add(item: TillItem): void {
    onItem();
    counter.add(item);
    showToast({ title: t('pos.added', { name: item.name }) });
  }
  function takeGiftCard(code: string): void {
    const { charge, sellingAs } = counter.state.getState();
    if (cart.lines.length > 0 && !charge && !sellingAs) counter.edit({ giftCardCode: cleanGiftCardCode(code) });
    showToast({ tone: 'info', title: t('pos.giftBalance', { amount: money(shelf.giftBalance(code)) }) });
  }
  function addByCode(code: string): true {
    const [first, ...others] = itemsWithCode(items, code);
    setIsCameraOpen(false);
    if (!first && shelf.giftBalance(code) > 0) takeGiftCard(code);
    else if (!first) showToast({ tone: 'danger', title: t('pos.noSuchCode', { code }) });
    else if (others.length > 0) setChoices([first, ...others].slice(0, MOST_CHOICES));
    else add(first);
    return true;
  }
  useKeyboardScanner(addByCode, useIsFocused());

  return {
    openCamera: () => setIsCameraOpen(true),
    takeIfCode: text => text !== '' && (LOOKS_SCANNED.test(text) || itemsWithCode(items, text).length > 0) && addByCode(text),
    take: addByCode,
    find(candidates) {
      const known = candidates.find(code => itemsWithCode(items, code).length > 0 || shelf.giftBalance(code) > 0 || shelf.coupon(code));
      // A coupon stays in its field, even if its code ends in a product's.
      return known && !shelf.coupon(known) ? known : undefined;
    },
    sheets: (
      <>
        {isCameraOpen && <ScannerSheet onCode={addByCode} onClose={() => setIsCameraOpen(false)} />}
        {choices && <ItemChoices items={choices} {...priced} onPick={add} onClose={() => setChoices(null)} />}
      </>
    ),
  };
}
