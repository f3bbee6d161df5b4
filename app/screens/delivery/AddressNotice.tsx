import type { DeliveryBlocker } from '@storefront/core/contract/common';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useOrderAction } from '../../hooks/data/useOrderAction';
import { AddressSheet } from './AddressSheet';

/** An address that was not found, with its fixes. */
export function AddressNotice({ order, blocker, title }: { order: ShopOrder; blocker: DeliveryBlocker; title?: string }): ReactElement {
  const { problem, name, inTown } = blocker;
  const end = problem === 'pickup_not_found' ? 'pickup' : 'dropoff';
  const [isEditing, setEditing] = useState(false);
  const addTown = useOrderAction('POST /orders/:id/address');
  const isPresent = name === order.deliveryAddress;
  return (
    <>
      <Notice tone="warning" title={title} message={t(`delivery.notFound.${end}`, { name })}>
        {inTown && (
          <Button
            compact
            label={t('delivery.inMyTown', { town: inTown.town })}
            progress={addTown}
            disabled={!isPresent}
            onPress={() => addTown.run(order, { deliveryAddress: inTown.address })}
          />
        )}
        <Button
          compact
          kind="secondary"
          label={t('delivery.fixAddress')}
          spokenLabel={t('delivery.fixAddressOf', { name })}
          onPress={() => setEditing(true)}
        />
      </Notice>
      {isEditing && <AddressSheet order={order} end={end} onClose={() => setEditing(false)} />}
    </>
  );
}
