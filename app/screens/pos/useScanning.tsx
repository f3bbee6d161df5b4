import { useIsFocused } from '@react-navigation/native';
import type { TillItem } from '@storefront/core/contract/pos';
import { unitPriceFor } from '@storefront/core/rules/money/pricing';
import { itemsWithCode } from '@storefront/core/rules/till/tillSearch';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScannerSheet } from '../../components/ScannerSheet';
import { Sheet } from '../../components/Sheet';
import { useFormats, useShop } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { showToast } from '../../services/toasts';
import type { PricedCart } from './useBill';
import { useKeyboardScanner } from './useKeyboardScanner';

const LOOKS_SCANNED = /^\d{8,}$/;
const MOST_CHOICES = 20;

export interface Scanning {
  openCamera(): void;
  /** Takes what was entered in the search field, if it is a code and no search. */
  takeIfCode(text: string): boolean;
  sheets: ReactElement;
}

/** Puts scanned items in the cart, whatever the till shows. `onItem` is called first, so that a receipt can make way. */
export function useScanning(items: TillItem[], { cart, shelf }: PricedCart, onItem: () => void): Scanning {
  const { money } = useFormats();
  const { audience } = useShop();
  const { counter } = useTill();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [choices, setChoices] = useState<TillItem[] | null>(null);
  const customer = cart.customer && shelf.customer(cart.customer.id);

  function add(item: TillItem): void {
    onItem();
    counter.add(item);
    setChoices(null);
    showToast({ title: t('pos.added', { name: item.name }) });
  }
  function addByCode(code: string): true {
    const [first, ...others] = itemsWithCode(items, code);
    setIsCameraOpen(false);
    if (!first) showToast({ tone: 'danger', title: t('pos.noSuchCode', { code }) });
    else if (others.length > 0) setChoices([first, ...others].slice(0, MOST_CHOICES));
    else add(first);
    return true;
  }
  useKeyboardScanner(addByCode, useIsFocused());

  return {
    openCamera: () => setIsCameraOpen(true),
    takeIfCode: text => text !== '' && (LOOKS_SCANNED.test(text) || itemsWithCode(items, text).length > 0) && addByCode(text),
    sheets: (
      <>
        {isCameraOpen && <ScannerSheet onCode={addByCode} onClose={() => setIsCameraOpen(false)} />}
        {choices && (
          <Sheet title={t('pos.whichOne')} onClose={() => setChoices(null)}>
            <Card rows>
              {choices.map(item => (
                <ListRow
                  key={item.id}
                  title={item.name}
                  trailing={money(unitPriceFor(item, audience, customer))}
                  onPress={() => add(item)}
                />
              ))}
            </Card>
          </Sheet>
        )}
      </>
    ),
  };
}
