import type { PayMethod } from '@storefront/core/contract/orderRecord';
import { PAY_METHODS } from '@storefront/core/rules/orders/orderMoney';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ChipChoices } from './Chip';
import { FieldFrame } from './form/FieldFrame';

interface Props<Value> {
  label: string;
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** The label of one more choice, whose value is null. */
  none?: string;
  hint?: string;
  error?: string;
  attempt?: number;
}

/** Cash, card or transfer. */
export function MethodChoices<Value extends PayMethod | null>({ value, onChange, none, ...frame }: Props<Value>): ReactElement {
  const methods = PAY_METHODS.map(method => ({ value: method as Value, label: t(`takings.tenders.${method}`) }));
  const choices = none ? [...methods, { value: null as Value, label: none }] : methods;
  return (
    <FieldFrame {...frame}>
      <ChipChoices label={frame.label} choices={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
