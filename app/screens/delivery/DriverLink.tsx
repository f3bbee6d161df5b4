import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Platform, Share } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/shop';
import { copyText } from '../../services/device/clipboard';

export function DriverLink({ url }: { url: string }): ReactElement {
  const store = useShop();
  const canShare = Platform.OS !== 'web' || 'share' in navigator;

  const copy = (): Promise<void> => copyText(url, t('delivery.copied'));

  async function share(): Promise<void> {
    const message = t('delivery.invitation', { store: store.name, url });
    // A browser reports a share sheet that was closed as an error.
    await Share.share({ message }).catch((error: Error) => (error.name === 'AbortError' ? undefined : copy()));
  }

  return (
    <Notice icon="link" message={t('delivery.linkHint')}>
      {canShare && <Button compact label={t('delivery.share')} onPress={share} />}
      <Button compact kind={canShare ? 'secondary' : 'primary'} label={t('delivery.copy')} onPress={copy} />
    </Notice>
  );
}
