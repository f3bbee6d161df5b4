import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Copy, Hint } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFormats } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { listOfUnits } from '../../utils/orderWords';
import type { Checkout } from './useTendering';
import { openCheckoutView } from '../../services/device/checkoutView';
import type { OpenCharge } from '../../services/till/counter';
import { usePalette } from '../../utils/theme';

interface Props {
  charge: OpenCharge;
  checkout: Checkout;
}

export function CardWait({ charge, checkout }: Props): ReactElement {
  const { money } = useFormats();
  const colors = usePalette();
  return (
    <>
      <Copy center variant="display">
        {money(charge.sale.total)}
      </Copy>
      {checkout.isWaiting || checkout.busy ? (
        <>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Copy center color="muted" live>
            {t('pos.card.waiting')}
          </Copy>
        </>
      ) : (
        <Notice tone="warning" title={t('pos.card.unknownTitle')} message={t('pos.card.unknown')} />
      )}
    </>
  );
}

/** Checks the card payment once more, and abandons it unless it was paid. */
function GiveUpButton({ charge, label, disabled }: { charge: OpenCharge; label: string; disabled?: boolean }): ReactElement {
  const { checkCharges, counter } = useTill();
  const [isAsking, setIsAsking] = useState(false);
  async function giveUp(): Promise<void> {
    setIsAsking(true);
    await checkCharges();
    counter.dropCharge(charge);
    setIsAsking(false);
  }
  return <Button kind="quietDanger" label={label} busy={isAsking} disabled={disabled} onPress={() => void giveUp()} />;
}

/** A card payment with no answer, whose goods are no longer in the cart. */
export function EarlierChargeSheet({ charge, onClose }: { charge: OpenCharge; onClose: () => void }): ReactElement {
  const { money, dateTime } = useFormats();
  const { total, soldAt, lines } = charge.sale;
  const buttons = (
    <>
      <Button icon="open-in-new" label={t('pos.card.open')} onPress={() => openCheckoutView(charge.checkoutUrl)} />
      <GiveUpButton charge={charge} label={t('pos.card.notPaid')} />
    </>
  );
  return (
    <Sheet title={t('pos.card.earlierTitle')} onClose={onClose} footer={buttons}>
      <Copy center variant="display">
        {money(total)}
      </Copy>
      <Hint center>{[dateTime(soldAt), listOfUnits(lines)].join(' · ')}</Hint>
      <Notice tone="warning" title={t('pos.card.unknownTitle')} message={t('pos.card.earlierHint')} />
    </Sheet>
  );
}

export function CardWaitButtons({ charge, checkout }: Props): ReactElement {
  return (
    <>
      <Button icon="open-in-new" label={t('pos.card.open')} disabled={checkout.busy} onPress={() => openCheckoutView(charge.checkoutUrl)} />
      {checkout.isWaiting ? (
        <Button kind="quiet" label={t('pos.card.stop')} disabled={checkout.busy} onPress={checkout.stopWaiting} />
      ) : (
        <GiveUpButton charge={charge} label={t('pos.card.giveUp')} disabled={checkout.busy} />
      )}
    </>
  );
}
