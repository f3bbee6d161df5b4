import { isPausedAt } from '@storefront/core/rules/orders/pause';
import { storeDay } from '@storefront/core/rules/time/calendar';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useFormats, useShop } from '../contexts/shop';
import { useStoreEdit } from '../hooks/data/useStoreEdit';
import { useNow } from '../hooks/ui/useNow';
import { showToast } from '../services/toasts';
import { Banner } from './Banner';

export function PauseBanner(): ReactElement | null {
  const formats = useFormats();
  const store = useShop();
  const edit = useStoreEdit();
  const now = new Date(useNow()).toISOString();
  if (!store.pausedUntil || !isPausedAt(store, now)) return null;

  const endsToday = storeDay(store.pausedUntil, store.timeZone) === storeDay(now, store.timeZone);
  async function resume(): Promise<void> {
    if ((await edit.run({ body: { pausedUntil: null } })).ok) showToast({ title: t('pause.resumed') });
  }
  return (
    <Banner
      icon="pause-circle-outline"
      message={t('pause.banner', { time: (endsToday ? formats.time : formats.dateTime)(store.pausedUntil) })}
      action={{ label: t('pause.resume'), progress: edit, onPress: () => void resume() }}
    />
  );
}
