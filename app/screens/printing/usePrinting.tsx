import type { ShopStore } from '@storefront/core/contract/stores';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFormats, useShop } from '../../contexts/shop';
import { printPage, sharePage } from '../../services/device/printing';
import { log } from '../../utils/log';
import { showToast } from '../../services/toasts';
import type { StoreFormats } from '../../utils/formats';

type Output = (html: string) => Promise<void>;

interface Printing {
  start: () => void;
  busy: boolean;
  /** To be rendered. On a phone it offers to print or to share a PDF. */
  sheet: ReactElement | null;
}

export function usePrinting(
  title: string,
  makePage: (store: ShopStore, formats: StoreFormats) => string | Promise<string>,
  onDone?: () => void
): Printing {
  const store = useShop();
  const formats = useFormats();
  const [choosing, setChoosing] = useState(false);
  const [running, setRunning] = useState<Output>();

  async function send(output: Output): Promise<void> {
    setRunning(() => output);
    try {
      await output(await makePage(store, formats));
      // Not sooner: iOS cannot show its dialog while a sheet is closing.
      setChoosing(false);
      onDone?.();
    } catch (error) {
      log.warn('Printing failed', error);
      showToast({ tone: 'danger', title: t('packing.failed') });
    }
    setRunning(undefined);
  }
  const sending = (output: Output): { busy: boolean; onPress: () => void } => ({
    busy: running === output,
    onPress: () => void send(output),
  });

  if (!sharePage) return { start: () => void send(printPage), busy: running !== undefined, sheet: null };
  return {
    start: () => setChoosing(true),
    busy: false,
    sheet: choosing ? (
      <Sheet title={title} onClose={() => setChoosing(false)}>
        <Button icon="print" label={t('packing.print')} {...sending(printPage)} />
        <Button kind="secondary" icon="share" label={t('packing.share')} {...sending(sharePage)} />
      </Sheet>
    ) : null,
  };
}
