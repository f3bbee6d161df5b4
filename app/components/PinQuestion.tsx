import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button, SmallButton } from './Button';
import { Notice } from './Notice';

/** Only the seller knows whether an address's new words mean a new place, or just "Apt 4". */
export function PinQuestion({ onKeep, onDrop }: { onKeep: () => unknown; onDrop: () => unknown }): ReactElement {
  return (
    <Notice icon="place" title={t('delivery.pin.title')} message={t('delivery.pin.message')}>
      <Button compact label={t('delivery.pin.keep')} onPress={() => void onKeep()} />
      <SmallButton label={t('delivery.pin.drop')} onPress={() => void onDrop()} />
    </Notice>
  );
}
