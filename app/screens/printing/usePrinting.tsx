import type { ShopStore } from '@storefront/core/contract/stores';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { Sheet } from '../../components/Sheet';
import { useFormats, useShop } from '../../contexts/shop';
import { printPage, sharePage } from '../../services/device/printing';
import { showToast } from '../../services/toasts';
import type { StoreFormats } from '../../utils/formats';
import { log } from '../../utils/log';

type Way = 'print' | 'printOneSide' | 'printBothSides' | 'share';

export type PageMaker = (store: ShopStore, formats: StoreFormats, isTwoSided: boolean) => string | Promise<string>;

interface Printing {
  start: () => void;
  busy: boolean;
  /** To be rendered. On a phone it offers to print or to share a PDF. */
  sheet: ReactElement | null;
  /** In place of `start` and `sheet`, for a caller that is a sheet itself. */
  buttons: ReactElement;
}

/** `asksSides` is for a batch. A page cannot tell whether the printer uses both sides, and needs blank backs only if it does. */
export function usePrinting(title: string, makePage: PageMaker, onDone?: () => void, asksSides = false): Printing {
  const store = useShop();
  const formats = useFormats();
  const [choosing, setChoosing] = useState(false);
  const [running, setRunning] = useState<Way>();

  async function send(way: Way): Promise<void> {
    setRunning(way);
    try {
      const page = await makePage(store, formats, way === 'printBothSides');
      await (way === 'share' ? sharePage?.(page) : printPage(page));
      // Not sooner: iOS cannot show its dialog while a sheet is closing.
      setChoosing(false);
      onDone?.();
    } catch (error) {
      log.warn('Printing failed', error);
      showToast({ tone: 'danger', title: t('packing.failed') });
    }
    setRunning(undefined);
  }
  const sending = (way: Way): { label: string; busy: boolean; onPress: () => void } => ({
    label: t(`packing.${way}`),
    busy: running === way,
    onPress: () => void send(way),
  });
  const buttons = (
    <>
      <Button icon="print" {...sending(asksSides ? 'printOneSide' : 'print')} />
      {asksSides && <Button kind="secondary" icon="print" {...sending('printBothSides')} />}
      {sharePage && <Button kind="secondary" icon="share" {...sending('share')} />}
    </>
  );

  if (!sharePage && !asksSides) return { start: () => void send('print'), busy: running !== undefined, sheet: null, buttons };
  const sheet = (
    <Sheet title={title} onClose={() => setChoosing(false)}>
      {asksSides && <Copy color="muted">{t('packing.sidesHint')}</Copy>}
      {buttons}
    </Sheet>
  );
  return { start: () => setChoosing(true), busy: false, sheet: choosing ? sheet : null, buttons };
}
