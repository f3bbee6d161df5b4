import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useTwoPane } from '../hooks/ui/useTwoPane';
import { useUnloadWarning } from '../hooks/forms/useUnloadWarning';
import { SPACE } from '../utils/theme';
import { Copy } from './Copy';
import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Stack } from './Stack';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Asks before closing. */
  dirty?: boolean;
  /** False when the content is a list that scrolls by itself. The sheet is then tall and has no padding. */
  scroll?: boolean;
}

/** A browser's Back would take the whole screen away, with what was typed. A phone's goes to the sheet. */
function BrowserBackGuard({ onBack }: { onBack: () => void }): null {
  useUnloadWarning(true);
  usePreventRemove(true, onBack);
  return null;
}

/** A bottom sheet on a phone, and a dialog on a tablet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer, dirty, scroll = true }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = (): void => (dirty ? setAsking(true) : onClose());

  return (
    <Overlay label={title} onClose={close} centered={useTwoPane()}>
      <Stack row style={styles.header}>
        <Copy role="heading" variant="title" style={styles.title}>
          {title}
        </Copy>
        <IconButton icon="close" color="muted" label={t('common.close')} onPress={close} />
      </Stack>
      {scroll ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.tall}>{children}</View>
      )}
      {!!footer && <Stack style={styles.footer}>{footer}</Stack>}
      {dirty && Platform.OS === 'web' && <BrowserBackGuard onBack={close} />}
      <DiscardDialog visible={asking} onKeep={() => setAsking(false)} onDiscard={onClose} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: SPACE.md, padding: SPACE.sm },
  title: { flex: 1 },
  content: { padding: SPACE.md, paddingTop: SPACE.xs, gap: SPACE.md },
  tall: { height: 560, flexShrink: 1 },
  footer: { padding: SPACE.md, paddingTop: SPACE.sm },
});
