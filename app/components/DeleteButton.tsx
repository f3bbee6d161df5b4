import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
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
}

/** A button for what cannot be undone. It asks first. */
export function DeleteButton({
  label,
  question,
  consequence,
  progress,
  onConfirm,
  icon = 'delete-outline',
  confirmLabel,
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="quietDanger" icon={icon} label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title={question}
        message={consequence}
        confirmLabel={confirmLabel ?? t('common.delete')}
        progress={progress}
        onConfirm={onConfirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
