import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useFormats } from '../../../contexts/shop';
import { dayAndTime, dueStanding } from '../../../utils/dueWords';
import { applies, type AboutOrder } from '../sheets/sheetKinds';
import { FactRow } from './FactRow';
import { RemindButton } from './RemindButton';

/** When the order is for, until the buyer has it. */
export function DueFact({ order, ask, now }: AboutOrder & { now: number }): ReactElement | null {
  const formats = useFormats();
  const standing = dueStanding(order, formats, now);
  const canChange = applies('time', order);
  if (!standing && !canChange) return null;
  const { label, tone } = standing ?? { label: t('due.soon'), tone: 'info' };
  const hasMoved = order.readyBy && order.readyBy !== order.wantedAt;
  return (
    <>
      <FactRow
        icon="schedule"
        title={label}
        color={tone === 'info' ? undefined : tone}
        detail={hasMoved && order.wantedAt ? t('due.wanted', { time: dayAndTime(order.wantedAt, formats, now) }) : undefined}
        change={canChange && { label: t('due.change'), onPress: () => ask('time', order) }}
      />
      {order.scheduled && <Notice icon="event-available" message={t('due.later.waits')} />}
      <RemindButton order={order} now={now} />
    </>
  );
}
