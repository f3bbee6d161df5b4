import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

type Props = Pick<ComponentProps<typeof ConfirmDialog>, 'visible' | 'onConfirm' | 'onCancel'>;

export function DiscardDialog(props: Props): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}
