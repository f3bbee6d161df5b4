import { MINUTE } from '@storefront/core/rules/time/durations';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button, SmallButton } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { DayTimeField, NO_DAY_TIME, readDayTime } from '../../../components/form/DateFields';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import type { WriteProgress } from '../../../hooks/data/useWrite';
import { useNow, useStoreDay } from '../../../hooks/ui/useClock';
import { showToast } from '../../../services/toasts';
import { dayAndTime } from '../../../utils/dueWords';
import { clockTime } from '../../../utils/orderWords';
import { timeSpan } from '../../../utils/timeSpan';
import { useAccept, useConfirm, useConfirmLabel } from './accepting';
import { useSheetAction } from './announce';
import type { OrderSheetProps } from './sheetKinds';
import { useAnswers } from './useAnswers';
import { useMailsBuyer } from './useMailsBuyer';

const WAITS = [15, 30, 45, 60, 2 * 60, 4 * 60].map(minutes => minutes * MINUTE);
/** A promise of 10:35 reads better than one of 10:32, and is never earlier. */
const ROUND_UP_TO = 5 * MINUTE;

interface Props extends OrderSheetProps {
  hint: string;
  confirmLabel: string;
  progress: WriteProgress;
  onChoose: (readyBy: string) => void;
}

/** The time that the buyer wanted and the next few hours in one tap, or any day and time. */
function TimeChoices({ order: { wantedAt, dueAt }, hint, confirmLabel, progress, onChoose, onClose }: Props): ReactElement {
  const formats = useFormats();
  const { today, dayOf } = useStoreDay();
  const dueDay = dayOf(dueAt);
  // It starts on the order's own day, so that changing only the hour does not move the order to today.
  const form = useForm({ defaultValues: { other: { ...NO_DAY_TIME, day: dueDay > today ? dueDay : null } } });
  const now = useNow();
  const answer = useAnswers(progress);

  const waits = WAITS.map(wait => {
    const readyBy = new Date(Math.ceil((now + wait) / ROUND_UP_TO) * ROUND_UP_TO).toISOString();
    const label = `${t('orders.readyIn', { span: timeSpan(wait) })}\n${clockTime(readyBy, formats)}`;
    return <SmallButton key={wait} style={styles.wait} {...answer(label, () => onChoose(readyBy))} />;
  });
  const chooseTyped = form.handleSubmit(({ other }) => {
    const { instant } = readDayTime(other, formats);
    if (instant) onChoose(instant);
  });
  const confirm = <Button {...answer(confirmLabel, () => void chooseTyped())} disabled={progress.busy || !form.formState.isDirty} />;

  return (
    <ActionSheet title={t('orders.readyByTitle')} onClose={onClose} dirty={form.formState.isDirty} footer={confirm}>
      <Copy color="muted">{hint}</Copy>
      {!!wantedAt && Date.parse(wantedAt) > now && (
        <Button compact {...answer(t('due.asWanted', { time: dayAndTime(wantedAt, formats) }), () => onChoose(wantedAt))} />
      )}
      <Stack row wrap>
        {waits}
      </Stack>
      <DayTimeField control={form.control} name="other" label={t('due.other')} />
    </ActionSheet>
  );
}

export function AcceptWithTimeSheet(props: OrderSheetProps): ReactElement {
  const { order, onClose } = props;
  const accept = useAccept(props);
  const confirm = useConfirm(onClose);
  const confirms = !!useConfirmLabel(order);
  const { today, dayOf } = useStoreDay();
  return (
    <TimeChoices
      {...props}
      hint={t(confirms ? 'due.later.timeHint' : 'orders.readyByHint', { number: order.number })}
      confirmLabel={t(confirms ? 'due.later.confirmWithTime' : 'due.acceptFor')}
      progress={confirm.busy ? confirm : accept}
      onChoose={readyBy => void (confirms && dayOf(readyBy) > today ? confirm.run(order, { readyBy }) : accept.run(order, readyBy))}
    />
  );
}

export function PromiseSheet(props: OrderSheetProps): ReactElement {
  const { order, onClose } = props;
  const formats = useFormats();
  const promise = useSheetAction('POST /orders/:id/time', onClose, ({ number, dueAt }) =>
    showToast({ title: t('due.promised', { number }), detail: dayAndTime(dueAt, formats) })
  );
  const hint = t(useMailsBuyer(order) ? 'due.moveHint' : 'due.moveUnsentHint');
  const choose = (readyBy: string): void => void promise.run(order, { readyBy });
  return <TimeChoices {...props} hint={hint} confirmLabel={t('due.promise')} progress={promise} onChoose={choose} />;
}

const styles = StyleSheet.create({ wait: { flexGrow: 1, flexBasis: '30%', alignSelf: 'stretch', paddingHorizontal: 4 } });
