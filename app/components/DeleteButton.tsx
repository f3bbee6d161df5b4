import { t } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { WriteProgress } from '../hooks/data/useWrite';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';

interface Props {
  label: string;
  question: string;
  consequence: string;
  progress: WriteProgress;
  onConfirm: () => void;
  icon?: IconName;
  confirmLabel?: string;
  /** Shown in the dialog, for a choice that goes with the deletion. */
  children?: ReactNode;
}

/** A button for what cannot be undone. It asks first. */
export function DeleteButton({ label, icon = 'delete-outline', question, consequence, ...dialog }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="quietDanger" icon={icon} label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={question}
        message={consequence}
        confirmLabel={t('common.delete')}
        onCancel={() => setAsking(false)}
        {...dialog}
      />
    </>
  );
}
