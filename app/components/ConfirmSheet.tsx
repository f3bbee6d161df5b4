import type { ComponentProps, ReactElement } from 'react';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';

type Props = Pick<ComponentProps<typeof ActionSheet>, 'title' | 'onClose' | 'dirty' | 'children'> & ComponentProps<typeof Button>;

/** A sheet with one button, which takes the other props. Its choices are frozen while the button's write is under way. */
export function ConfirmSheet({ title, onClose, dirty, children, ...button }: Props): ReactElement {
  const sending = button.busy || button.progress?.busy;
  return (
    <ActionSheet title={title} onClose={onClose} dirty={dirty} sending={sending} footer={<Button {...button} />}>
      {children}
    </ActionSheet>
  );
}
