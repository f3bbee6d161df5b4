import type { DeliveryStatus } from '@storefront/core/contract/deliveries';
import type { ShopOrder, TimelineEntry } from '@storefront/core/contract/orderRecord';
import { canMoveDelivery, isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { standingEntries } from '@storefront/core/rules/orders/orderFacts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Copy, Hint, type Ink } from '../../components/Copy';
import { Icon, type IconName } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { useFormats } from '../../contexts/shop';
import { SPACE, themedStyles } from '../../utils/theme';

interface Step {
  reached: DeliveryStatus;
  /** Left out for a step that is still to come. */
  entry?: TimelineEntry;
}

const TO_COME = { name: 'radio-button-unchecked', color: 'muted' } as const;
const DONE = { name: 'check-circle', color: 'success' } as const;
const ENDINGS: Partial<Record<DeliveryStatus, { name: IconName; color: Ink }>> = {
  failed: { name: 'error', color: 'danger' },
  cancelled: { name: 'cancel', color: 'muted' },
};

/** What has happened to the latest delivery, and what is still ahead. A step that was skipped is left out. */
function stepsOf(timeline: TimelineEntry[], status: DeliveryStatus): Step[] {
  const entries = timeline.slice(timeline.map(entry => entry.type).lastIndexOf('delivery_requested'));
  const past = (['requested', 'assigned', 'picked_up'] as const)
    .map(reached => ({ reached, entry: entries.find(entry => entry.type === `delivery_${reached}`) }))
    .filter(step => step.entry);
  if (!isLive(status)) return [...past, { reached: status, entry: entries.find(entry => entry.status !== 'out_for_delivery') }];
  const ahead = (['picked_up', 'delivered'] as const).filter(reached => canMoveDelivery(status, reached));
  return [...past, ...ahead.map(reached => ({ reached }))];
}

export function DeliverySteps({ order, status }: { order: ShopOrder; status: DeliveryStatus }): ReactElement {
  const { dateTime } = useFormats();
  const styles = useStyles();
  const steps = stepsOf(standingEntries(order), status);
  return (
    <View role="list" aria-live="polite">
      {steps.map(({ reached, entry }, index) => {
        const name = t(`delivery.statuses.${reached}`);
        const isLast = index === steps.length - 1;
        return (
          <View key={reached} role="listitem" aria-label={entry ? undefined : t('delivery.stepToCome', { step: name })} style={styles.step}>
            <View style={styles.rail}>
              <Icon size={22} {...(entry ? (ENDINGS[reached] ?? DONE) : TO_COME)} />
              {!isLast && <View style={styles.link} />}
            </View>
            <Stack grow gap="none" style={!isLast && styles.spaced}>
              <Stack row wrap spread gap="none">
                <Copy bold={reached === status} color={entry ? 'text' : 'muted'}>
                  {name}
                </Copy>
                {entry && <Hint>{dateTime(entry.at)}</Hint>}
              </Stack>
              {!!entry?.reason && <Copy variant="small">{entry.reason}</Copy>}
            </Stack>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  link: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: SPACE.md },
}));
