import type { DeliveryBlocker } from '@storefront/core/contract/common';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button, SmallButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useOrder } from '../../hooks/data/useOrder';
import { useOrderAction } from '../../hooks/data/useOrderAction';
import { AddressSheet } from './AddressSheet';
import type { TripEnd } from './tripWords';
import { useDeliveryCheck } from './useDeliveryCheck';

interface Props {
  orderId: string;
  title?: string;
}

interface FixProps extends Pick<DeliveryBlocker, 'name' | 'inTown'> {
  order: ShopOrder;
  end: TripEnd;
  title?: string;
  message: string;
}

function AddressFixes({ order, end, name, inTown, title, message }: FixProps): ReactElement {
  const [isEditing, setEditing] = useState(false);
  const addTown = useOrderAction('POST /orders/:id/address');
  const isPresent = name === order.deliveryAddress;
  return (
    <>
      <Notice tone="warning" title={title} message={message}>
        {inTown && (
          <Button
            compact
            label={t('delivery.inMyTown', { town: inTown.town })}
            progress={addTown}
            disabled={!isPresent}
            onPress={() => addTown.run(order, { deliveryAddress: inTown.address })}
          />
        )}
        <SmallButton label={t('delivery.fixAddress')} spokenLabel={t('delivery.fixAddressOf', { name })} onPress={() => setEditing(true)} />
      </Notice>
      {isEditing && <AddressSheet order={order} end={end} onClose={() => setEditing(false)} />}
    </>
  );
}

/** An address that was not found, with its fixes. */
export function LostAddressNotice({ orderId, title, blocker }: Props & { blocker: DeliveryBlocker }): ReactElement | null {
  const { data: order } = useOrder(orderId);
  const { problem, name, inTown } = blocker;
  const end = problem === 'pickup_not_found' ? 'pickup' : 'dropoff';
  return order ? <AddressFixes {...{ order, end, name, inTown, title }} message={t(`delivery.notFound.${end}`, { name })} /> : null;
}

function FarAddress({ order, title }: { order: ShopOrder; title?: string }): ReactElement | null {
  const { farMatch, distanceMeters } = useDeliveryCheck(order) ?? {};
  if (!farMatch || !distanceMeters) return null;
  const message = t('delivery.isItFar', { name: farMatch.name, value: distanceMeters / 1000 });
  return <AddressFixes {...{ order, title, message }} end="dropoff" name={order.deliveryAddress ?? ''} inTown={farMatch.inTown} />;
}

/** Asks about an address that was matched to a place far away, which may only share its name with a district. */
export function FarAddressNotice({ orderId, title }: Props): ReactElement | null {
  const { data: order } = useOrder(orderId);
  return order ? <FarAddress order={order} title={title} /> : null;
}
