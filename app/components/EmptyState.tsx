import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTRED, SPACE, type Tone } from '../utils/theme';
import { Button } from './Button';
import { Copy } from './Copy';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName };
  otherAction?: EmptyStateProps['action'];
}

export function EmptyState({ icon, title, message, tone, action, otherAction }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      <IconSquare icon={icon} tone={tone} size={64} />
      <Copy center variant="heading" style={[styles.words, styles.spaced]}>
        {title}
      </Copy>
      {!!message && (
        <Copy center color="muted" style={styles.words}>
          {message}
        </Copy>
      )}
      {action && <Button icon="add" {...action} style={styles.spaced} />}
      {otherAction && <Button kind="quiet" {...otherAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...CENTRED, flexGrow: 1, gap: SPACE.sm, padding: SPACE.lg, paddingVertical: SPACE.xxl },
  words: { width: '100%', maxWidth: 340 },
  spaced: { marginTop: SPACE.sm },
});
