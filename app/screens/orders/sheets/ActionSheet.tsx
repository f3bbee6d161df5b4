import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { TapShield } from '../../../components/TapShield';
import { useTapPause } from '../../../hooks/ui/useTapPause';
import { SPACE } from '../../../utils/theme';

interface Props extends ComponentProps<typeof Sheet> {
  /** Freezes the choices, so that they go on showing what was sent. */
  sending?: boolean;
}

/** A sheet whose buttons cannot be hit by a double tap on the button that opened it. */
export function ActionSheet({ children, footer, sending = false, ...sheet }: Props): ReactElement {
  const opening = useTapPause(null, { atFirst: true });
  const buttons = (
    <TapShield up={opening} style={styles.buttons}>
      {footer}
    </TapShield>
  );
  return (
    <Sheet {...sheet} footer={footer && buttons}>
      <TapShield up={opening || sending} style={styles.content}>
        {children}
      </TapShield>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md }, buttons: { gap: SPACE.sm } });
