import type { PayMethod } from '@storefront/core/contract/orderRecord';
import { PAY_METHODS } from '@storefront/core/rules/orders/orderMoney';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { LabelledChips, type LabelledChipsProps } from './form/LabelledChips';

interface Props<Value> extends Omit<LabelledChipsProps<Value>, 'choices'> {
  /** The label of one more choice, whose value is null. */
  none?: string;
}

/** Cash, card or transfer. */
export function MethodChoices<Value extends PayMethod | null>({ none, ...chips }: Props<Value>): ReactElement {
  const methods = PAY_METHODS.map(method => ({ value: method as Value, label: t(`takings.tenders.${method}`) }));
  const choices = none ? [...methods, { value: null as Value, label: none }] : methods;
  return <LabelledChips {...chips} choices={choices} />;
}
