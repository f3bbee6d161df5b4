import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { useFormats } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { useQueuedSaleCount } from '../../hooks/data/useQueuedSaleCount';
import type { OpenCharge } from '../../services/till/counter';
import { EarlierChargeSheet } from './CardWait';
import { QueueSheet } from './QueueSheet';

export function TillBanners({ onCheckCharge }: { onCheckCharge?: () => void }): ReactElement {
  const { money } = useFormats();
  const { queue, catalog, counter } = useTill();
  const [listing, setListing] = useState(false);
  const refused = useStore(
    queue.state,
    ({ entries, unreadable }) => entries.filter(({ status }) => status === 'refused').length + unreadable.length
  );
  const waiting = useQueuedSaleCount() - refused;
  const isUnsaved = useStore(catalog.state, state => state.isUnsaved);
  const charge = useStore(counter.state, state => state.charge);
  const earlierCharges = useStore(counter.state, state => state.earlierCharges);
  const [checking, setChecking] = useState<OpenCharge | null>(null);
  const view = { label: t('pos.queue.view'), onPress: () => setListing(true) };
  function chargeBanner(words: 'unsettled' | 'earlier', { sale }: OpenCharge, onPress: () => void): ReactElement {
    const message = t(`pos.card.${words}`, { amount: money(sale.total) });
    return <Banner key={sale.paymentRef} icon="credit-card" message={message} action={{ label: t('pos.card.check'), onPress }} />;
  }

  return (
    <>
      {refused > 0 && <Banner tone="danger" icon="sync-problem" message={t('pos.queue.refused', { count: refused })} action={view} />}
      {waiting > 0 && <Banner tone="info" icon="cloud-upload" message={t('pos.queue.waiting', { count: waiting })} action={view} />}
      {charge && onCheckCharge && chargeBanner('unsettled', charge, onCheckCharge)}
      {earlierCharges.map(earlier => chargeBanner('earlier', earlier, () => setChecking(earlier)))}
      {checking && earlierCharges.includes(checking) && <EarlierChargeSheet charge={checking} onClose={() => setChecking(null)} />}
      {isUnsaved && <Banner icon="sd-storage" message={t('pos.unsavedCopy')} />}
      {listing && <QueueSheet onClose={() => setListing(false)} />}
    </>
  );
}
