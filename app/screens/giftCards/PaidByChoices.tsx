import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ChipChoices } from '../../components/Chip';
import { FieldFrame } from '../../components/form/FieldFrame';

type PaidBy = ShopGiftCard['paidBy'];

const WAYS: PaidBy[] = ['cash', 'card', 'transfer', null];

interface Props {
  value: PaidBy | undefined;
  onChange: (paidBy: PaidBy) => void;
  hint: string;
  error?: string;
  attempt?: number;
}

export function PaidByChoices({ value, onChange, ...frame }: Props): ReactElement {
  const label = t('takings.paidBy');
  const choices = WAYS.map(way => ({ value: way, label: way ? t(`takings.tenders.${way}`) : t('giftCards.free') }));
  return (
    <FieldFrame label={label} {...frame}>
      <ChipChoices label={label} choices={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
