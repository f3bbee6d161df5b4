import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ChipChoices } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import type { WriteProgress } from '../../hooks/data/useWrite';
import { ActionSheet } from '../../components/ActionSheet';

interface Props {
  progress: WriteProgress;
  onFail: (reason: string) => void;
  onClose: () => void;
}

export function FailureSheet({ progress, onFail, onClose }: Props): ReactElement {
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control, name: 'reason' });
  const usual: string[] = (['nobody', 'lost', 'refused'] as const).map(key => t(`delivery.reasons.${key}`));
  return (
    <ActionSheet
      sending={progress.busy}
      title={t('delivery.failTitle')}
      dirty={reason !== '' && !usual.includes(reason)}
      onClose={onClose}
      footer={
        <Button kind="danger" label={t('delivery.markFailed')} progress={progress} onPress={handleSubmit(form => onFail(form.reason))} />
      }
    >
      <ChipChoices
        label={t('orders.close.commonReasons')}
        choices={usual.map(label => ({ label, value: label }))}
        value={reason}
        onChange={value => setValue('reason', value, { shouldValidate: true })}
      />
      <TextField control={control} name="reason" kind="note" label={t('delivery.reason')} hint={t('delivery.failHint')} />
    </ActionSheet>
  );
}
