import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { useFormats } from '../../contexts/shop';
import type { Checkout } from './useTendering';
import { openCheckoutView } from '../../services/device/checkoutView';
import type { OpenCharge } from '../../services/till/counter';
import { usePalette } from '../../utils/theme';

interface Props {
  charge: OpenCharge;
  checkout: Checkout;
}

export function CardWait({ charge, checkout }: Props): ReactElement {
  const { t } = useTranslation();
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

export function CardWaitButtons({ charge, checkout }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const giveUp = (): void => {
    setIsAsking(true);
    void checkout.giveUpCard().finally(() => setIsAsking(false));
  };
  return (
    <>
      <Button icon="open-in-new" label={t('pos.card.open')} disabled={checkout.busy} onPress={() => openCheckoutView(charge.checkoutUrl)} />
      {checkout.isWaiting ? (
        <Button kind="quiet" label={t('pos.card.stop')} disabled={checkout.busy} onPress={checkout.stopWaiting} />
      ) : (
        <Button kind="quietDanger" label={t('pos.card.giveUp')} busy={isAsking} disabled={checkout.busy} onPress={giveUp} />
      )}
    </>
  );
}
