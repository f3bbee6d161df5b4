import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({
  visible,
  onKeep,
  onDiscard,
}: {
  visible: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}): ReactElement {
  return (
    <ConfirmDialog
      visible={visible}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
