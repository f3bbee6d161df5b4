import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Read } from '../hooks/data/useRead';
import { useStalled } from '../hooks/data/useStalled';
import { failureReason } from '../utils/failureReason';
import { CENTRED, SPACE, usePalette } from '../utils/theme';
import { Button } from './Button';
import { Copy } from './Copy';
import { EmptyState } from './EmptyState';

/** A read with no data yet: a spinner, Retry after 10 seconds, or why it failed. */
export function ReadPending({ error, retry }: { error?: Error | null; retry: () => unknown }): ReactElement {
  const colors = usePalette();
  const [stalled, restartCount] = useStalled(!error);
  const onPress = (): void => {
    restartCount();
    retry();
  };

  if (error) {
    const action = { label: t('common.retry'), icon: 'refresh', onPress } as const;
    return <EmptyState icon="cloud-off" tone="warning" title={t('common.notLoaded')} message={failureReason(error)} action={action} />;
  }
  return (
    <View style={styles.box}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.primary} />
      {stalled && (
        <>
          <Copy center color="muted">
            {t('common.slow')}
          </Copy>
          <Button kind="secondary" icon="refresh" label={t('common.retry')} onPress={onPress} />
        </>
      )}
    </View>
  );
}

/** Renders its children once the read has data, saved or fresh. */
export function AwaitRead<T>({ read, children }: { read: Read<T>; children: (data: T) => ReactNode }): ReactNode {
  return read.data === undefined ? <ReadPending error={read.error} retry={read.retry} /> : children(read.data);
}

const styles = StyleSheet.create({
  box: { ...CENTRED, flexGrow: 1, gap: SPACE.md, padding: SPACE.lg },
});
