import { isPausedAt } from '@storefront/core/rules/orders/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, useShop } from '../contexts/shop';
import { useStoreEdit } from '../hooks/data/useStoreEdit';
import { useNow } from '../hooks/ui/useNow';
import { showToast } from '../services/toasts';
import { Banner } from './Banner';

export function PauseBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { dateTime } = useFormats();
  const store = useShop();
  const edit = useStoreEdit();
  const now = new Date(useNow()).toISOString();
  if (!store.pausedUntil || !isPausedAt(store, now)) return null;

  async function resume(): Promise<void> {
    if ((await edit.run({ body: { pausedUntil: null } })).ok) showToast({ title: t('pause.resumed') });
  }
  return (
    <Banner
      icon="pause-circle-outline"
      message={t('pause.banner', { time: dateTime(store.pausedUntil) })}
      action={{ label: t('pause.resume'), progress: edit, onPress: () => void resume() }}
    />
  );
}
