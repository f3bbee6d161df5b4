import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { WriteProgress } from '../hooks/data/useWrite';
import { SPACE } from '../utils/theme';
import { Button, type ButtonKind } from './Button';
import { Copy, Heading } from './Copy';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { TapPause } from './TapShield';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  kind?: ButtonKind;
  progress?: WriteProgress;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({ visible, title, message, kind = 'danger', onCancel, children, ...rest }: Props): ReactElement | null {
  if (!visible) return null;
  return (
    <Overlay centered isQuestion label={title} onClose={onCancel}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Heading variant="title">{title}</Heading>
        {!!message && <Copy color="muted">{message}</Copy>}
        {children}
        <TapPause atFirst>
          <Stack row wrap style={styles.buttons}>
            <Button kind="secondary" label={rest.cancelLabel ?? t('common.cancel')} onPress={onCancel} style={styles.button} />
            <Button kind={kind} label={rest.confirmLabel} progress={rest.progress} onPress={rest.onConfirm} style={styles.button} />
          </Stack>
        </TapPause>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, gap: SPACE.sm },
  buttons: { marginTop: SPACE.md },
  button: { flexGrow: 1, maxWidth: '100%' },
});
