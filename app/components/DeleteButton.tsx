import { t } from 'i18next';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';

interface Props extends Pick<ComponentProps<typeof ConfirmDialog>, 'title' | 'message' | 'progress' | 'onConfirm' | 'children'> {
  label: string;
  icon?: IconName;
  confirmLabel?: string;
}

type Section = 'catalog.editor' | 'services' | 'coupons';

export const deleteWords = (section: Section, name: string): Pick<Props, 'label' | 'title' | 'message'> => ({
  label: t(`${section}.delete`),
  title: t(`${section}.deleteTitle`, { name }),
  message: t(`${section}.deleteMessage`),
});

/** A button for what cannot be undone. It asks first. */
export function DeleteButton({ label, icon = 'delete-outline', ...dialog }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="quietDanger" icon={icon} label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog visible={asking} confirmLabel={t('common.delete')} onCancel={() => setAsking(false)} {...dialog} />
    </>
  );
}
