import type { PayMethod } from '@storefront/core/contract/orderRecord';
import { PAY_METHODS } from '@storefront/core/rules/orders/orderMoney';
import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { ChipChoices } from '../Chip';
import { FieldFrame } from './FieldFrame';

type Props<T> = Omit<ComponentProps<typeof FieldFrame>, 'children'> & ComponentProps<typeof ChipChoices<T>>;

/** A question whose answers are chips, with its hint or error below. */
export function LabelledChips<T>({ choices, value, onChange, ...frame }: Props<T>): ReactElement {
  return (
    <FieldFrame {...frame}>
      <ChipChoices label={frame.label} choices={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

interface MethodProps<Value> extends Omit<Props<Value>, 'choices'> {
  /** The label of one more choice, whose value is null. */
  none?: string;
}

/** Cash, card or transfer. */
export function MethodChoices<Value extends PayMethod | null>({ none, ...chips }: MethodProps<Value>): ReactElement {
  const methods = PAY_METHODS.map(method => ({ value: method as Value, label: t(`takings.tenders.${method}`) }));
  const choices = none ? [...methods, { value: null as Value, label: none }] : methods;
  return <LabelledChips {...chips} choices={choices} />;
}
