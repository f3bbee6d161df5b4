import type { ComponentProps, ReactElement } from 'react';
import { ChipChoices } from '../Chip';
import { FieldFrame } from './FieldFrame';

export type LabelledChipsProps<T> = Omit<ComponentProps<typeof FieldFrame>, 'children'> & ComponentProps<typeof ChipChoices<T>>;

/** A question whose answers are chips, with its hint or error below. */
export function LabelledChips<T>({ choices, value, onChange, ...frame }: LabelledChipsProps<T>): ReactElement {
  return (
    <FieldFrame {...frame}>
      <ChipChoices label={frame.label} choices={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
