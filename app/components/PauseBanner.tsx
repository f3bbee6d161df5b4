import { isPausedAt } from '@storefront/core/rules/orders/pause';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFormats, useShop } from '../contexts/shop';
import { useStoreEdit } from '../hooks/data/useStoreEdit';
import { useStoreClock } from '../hooks/ui/useClock';
import { showToast } from '../services/toasts';
import { clockTime } from '../utils/orderWords';
import { Banner } from './Banner';

export function PauseBanner(): ReactElement | null {
  const formats = useFormats();
  const store = useShop();
  const edit = useStoreEdit();
  const { now } = useStoreClock();
  if (!store.pausedUntil || !isPausedAt(store, now)) return null;

  async function resume(): Promise<void> {
    if ((await edit.run({ body: { pausedUntil: null } })).ok) showToast({ title: t('pause.resumed') });
  }
  return (
    <Banner
      icon="pause-circle-outline"
      message={t('pause.banner', { time: clockTime(store.pausedUntil, formats) })}
      action={{ label: t('pause.resume'), progress: edit, onPress: () => void resume() }}
    />
  );
}
