import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, useShop } from '../../../contexts/shop';
import { log } from '../../../services/log';
import { printPage, sharePage } from '../../../services/device/printing';
import { showToast } from '../../../services/toasts';
import { packingSlip } from './packingSlip';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';

type Output = (html: string) => Promise<void>;

/** Prints an order's packing slip, or on a phone offers to print or share it. A closed order has nothing to pack. */
export function PackingSlipButton({ order }: { order: ShopOrder }): ReactElement | null {
  const { t } = useTranslation();
  const store = useShop();
  const formats = useFormats();
  const [choosing, setChoosing] = useState(false);
  const [running, setRunning] = useState<Output>();
  if (isClosed(order)) return null;

  async function send(output: Output): Promise<void> {
    setRunning(() => output);
    try {
      await output(packingSlip(order, store, formats));
      // Not sooner: iOS cannot show its dialog while a sheet is closing.
      setChoosing(false);
    } catch (error) {
      log.warn('The packing slip failed', error);
      showToast({ tone: 'danger', title: t('packing.slipFailed') });
    }
    setRunning(undefined);
  }
  const sending = (output: Output): { busy: boolean; onPress: () => void } => ({
    busy: running === output,
    onPress: () => void send(output),
  });
  const main = sharePage ? { onPress: () => setChoosing(true) } : sending(printPage);

  return (
    <>
      <Button kind="secondary" icon="print" label={t('packing.slip')} {...main} />
      {choosing && sharePage && (
        <Sheet title={t('packing.slip')} onClose={() => setChoosing(false)}>
          <Button icon="print" label={t('packing.print')} {...sending(printPage)} />
          <Button kind="secondary" icon="share" label={t('packing.share')} {...sending(sharePage)} />
        </Sheet>
      )}
    </>
  );
}
