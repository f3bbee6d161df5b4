import type { DeliveryBlocker } from '@storefront/core/contract/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useWrite } from '../../hooks/data/useWrite';
import type { TripEnd } from './tripWords';
import { WeightSheet } from './WeightSheet';

interface Props {
  blocker: DeliveryBlocker;
  onEditAddress: (end: TripEnd) => void;
  onProductFixed: () => Promise<void>;
}

/** One thing that stands in the way of a quote, with its fix. */
export function BlockerNotice({ blocker: { problem, name, productId = '' }, onEditAddress, onProductFixed }: Props): ReactElement {
  const { t } = useTranslation();
  const [weighing, setWeighing] = useState(false);
  const edit = useWrite('PATCH /stores/:id/products/:productId', { refresh: ['/products'], onDone: onProductFixed });
  const fixes = {
    not_shippable: { label: t('delivery.markShippable'), onPress: () => edit.run({ params: { productId }, body: { shippable: true } }) },
    no_weight: { label: t('delivery.addWeight'), onPress: () => setWeighing(true) },
    dropoff_not_found: { label: t('delivery.fixAddress'), onPress: () => onEditAddress('dropoff') },
    pickup_not_found: { label: t('delivery.fixAddress'), onPress: () => onEditAddress('pickup') },
  };
  const fix = fixes[problem];

  function weighed(): void {
    setWeighing(false);
    void onProductFixed();
  }

  return (
    <>
      <Notice tone="warning" message={t(`delivery.blockers.${problem}`, { name })}>
        <Button compact kind="secondary" {...fix} spokenLabel={t('delivery.fixOf', { fix: fix.label, name })} progress={edit} />
      </Notice>
      {weighing && <WeightSheet productId={productId} name={name} onSaved={weighed} onClose={() => setWeighing(false)} />}
    </>
  );
}
