import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscardDialog, useUnloadWarning } from '../hooks/forms/useLeaveGuard';
import { useTwoPane } from '../hooks/ui/useLayout';
import { SPACE } from '../utils/theme';
import { Heading } from './Copy';
import { FormScroll } from './FormScroll';
import { CloseButton } from './IconButton';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { TapPause } from './TapShield';

const BACK = ['GO_BACK', 'POP', 'RESET'];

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

/** Stops a navigation that would close the sheet's screen and lose what was typed. */
function LeaveGuard({ onLeave }: { onLeave: (resume: () => void) => void }): null {
  const navigation = useNavigation();
  useUnloadWarning(true);
  // A browser's Back closes only the sheet, as a phone's does.
  usePreventRemove(true, ({ data: { action } }) => onLeave(() => BACK.includes(action.type) || navigation.dispatch(action)));
  return null;
}

/** A bottom sheet on a phone, and a dialog on a tablet. It is open for as long as it is rendered, and its screen is in front. */
export function Sheet({ title, onClose, children, footer, dirty, scroll = true }: Props): ReactElement {
  const isInFront = useIsFocused();
  const centered = useTwoPane();
  const [asking, setAsking] = useState<{ resume?: () => void }>();
  const close = (): void => (dirty ? setAsking({}) : onClose());
  const discard = (): void => {
    onClose();
    asking?.resume?.();
  };
  const question = <DiscardDialog visible={asking !== undefined} onCancel={() => setAsking(undefined)} onConfirm={discard} />;

  const panel = (
    <Overlay label={title} onClose={close} centered={centered}>
      <Stack row style={styles.header}>
        <Heading grow variant="title">
          {title}
        </Heading>
        <CloseButton label={t('common.close')} onPress={close} />
      </Stack>
      {scroll ? <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll> : <View style={styles.tall}>{children}</View>}
      {!!footer && (
        <TapPause atFirst after={title}>
          <Stack style={styles.footer}>{footer}</Stack>
        </TapPause>
      )}
      {question}
    </Overlay>
  );
  return (
    <>
      {isInFront ? panel : question}
      {dirty && <LeaveGuard onLeave={resume => setAsking({ resume })} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: SPACE.md, padding: SPACE.sm },
  content: { padding: SPACE.md, paddingTop: SPACE.xs, gap: SPACE.md },
  tall: { height: 560, flexShrink: 1 },
  footer: { padding: SPACE.md, paddingTop: SPACE.sm },
});
