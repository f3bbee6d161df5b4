import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Copy, Hint } from '../../components/Copy';
import type { IconName } from '../../components/Icon';
import { CloseButton } from '../../components/IconButton';
import { IconSquare } from '../../components/IconSquare';
import { Stack } from '../../components/Stack';
import { useTill } from '../../contexts/till';
import type { BilledCart } from './useBill';

interface Props {
  icon: IconName;
  title: string;
  detail: string | false;
  onRemove: () => void;
}

export function CartCustomer({ cart, bill }: BilledCart): ReactElement | null {
  const { counter } = useTill();
  if (!cart.customer) return null;
  const detail = bill.isWholesale && t('pos.wholesale');
  return <AppliedRow icon="person" title={cart.customer.name} detail={detail} onRemove={() => counter.edit({ customer: null })} />;
}

/** The cart's customer, coupon or gift card. */
export function AppliedRow({ icon, title, detail, onRemove }: Props): ReactElement {
  return (
    <Stack row>
      <IconSquare icon={icon} />
      <Stack grow gap="none">
        <Copy numberOfLines={2}>{title}</Copy>
        {!!detail && <Hint>{detail}</Hint>}
      </Stack>
      <CloseButton label={t('pos.removeNamed', { name: title })} onPress={onRemove} />
    </Stack>
  );
}
