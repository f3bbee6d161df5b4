import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Copy, Hint } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';

type Props = ComponentProps<typeof Stepper> & { facts: string; style?: ViewStyle; children?: ReactNode };

/** An item of an order beside a stepper, which takes the other props. */
export function CountedRow({ facts, style, children, ...stepper }: Props): ReactElement {
  return (
    <Stack gap="none" style={style}>
      <Stack row>
        <Stack grow gap="none">
          <Copy bold>{stepper.name}</Copy>
          <Hint>{facts}</Hint>
        </Stack>
        <Stepper {...stepper} />
      </Stack>
      {children}
    </Stack>
  );
}
