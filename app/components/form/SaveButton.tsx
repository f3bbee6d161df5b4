import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../Button';

interface Props extends Omit<ComponentProps<typeof Button>, 'label'> {
  form: { clash?: ReactElement; formState: { isSubmitting: boolean } };
  /** Takes the place of Save while something must be settled first. */
  blocker?: ReactElement | false;
}

/** Save for a `useRecordForm`, or its question where another device changed the same field. */
export function SaveButton({ form, blocker, ...button }: Props): ReactElement {
  return form.clash ?? (blocker || <Button label={t('common.save')} busy={form.formState.isSubmitting} {...button} />);
}
