import { createContext, use, type ComponentProps, type ReactElement } from 'react';
import { useTapPause } from '../hooks/ui/useTapPause';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TapShield } from './TapShield';

interface Props extends ComponentProps<typeof Sheet> {
  /** Freezes the choices, so that they go on showing what was sent. */
  sending?: boolean;
}

/** A text that changes when another device changes the figures in a sheet, which then ignores taps for a moment. */
export const ShownFigures = createContext('');

/** A sheet that ignores taps for a moment after it opens or its figures change, since they were aimed at something else. */
export function ActionSheet({ children, footer, sending = false, ...sheet }: Props): ReactElement {
  const paused = useTapPause(use(ShownFigures), { atFirst: true });
  const buttons = (
    <TapShield up={paused} gap="sm">
      {footer}
    </TapShield>
  );
  return (
    <Sheet {...sheet} footer={footer && buttons}>
      <TapShield up={paused || sending} gap="md">
        {children}
      </TapShield>
    </Sheet>
  );
}

type ConfirmProps = Pick<Props, 'title' | 'onClose' | 'dirty' | 'children'> & ComponentProps<typeof Button>;

/** A sheet with one button, which takes the other props. Its choices are frozen while the button's write is under way. */
export function ConfirmSheet({ title, onClose, dirty, children, ...button }: ConfirmProps): ReactElement {
  const sending = button.busy || button.progress?.busy;
  return (
    <ActionSheet title={title} onClose={onClose} dirty={dirty} sending={sending} footer={<Button {...button} />}>
      {children}
    </ActionSheet>
  );
}
