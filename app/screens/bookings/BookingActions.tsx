import { useNavigation } from '@react-navigation/native';
import type { ShopBooking } from '@storefront/core/contract/bookings';
import { bookingAllows } from '@storefront/core/rules/bookings/bookingSteps';
import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, SmallButton } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Stack } from '../../components/Stack';
import { TapPause } from '../../components/TapShield';
import { useBookingStep } from './useBookingStep';
import { SPACE } from '../../utils/theme';

/** The first one that a booking allows is its main action. */
const STEPS = ['confirm', 'complete', 'charge', 'reschedule', 'decline', 'noShow', 'cancel'] as const;

type Step = (typeof STEPS)[number];

/** A pending request offers Decline, and so needs no Cancel. */
export const stepsFor = (booking: ShopBooking): Step[] =>
  STEPS.filter(step => bookingAllows(booking, step) && !(step === 'cancel' && bookingAllows(booking, 'decline')));

interface Props {
  booking: ShopBooking;
  onReschedule: () => void;
  onBlocked: (refusal: Refusal) => boolean;
}

export function BookingActions({ booking, onReschedule, onBlocked }: Props): ReactElement {
  const { navigate } = useNavigation();
  const [asking, setAsking] = useState<'decline' | 'complete' | 'noShow' | 'cancel'>();
  const writes = {
    confirm: useBookingStep(booking, 'confirm', { onBlocked }),
    decline: useBookingStep(booking, 'decline'),
    complete: useBookingStep(booking, 'complete'),
    noShow: useBookingStep(booking, 'noShow'),
    cancel: useBookingStep(booking, 'cancel'),
  };
  const isEarly = (): boolean => Date.parse(booking.start) > Date.now();
  const buttons: Record<Step, Omit<ComponentProps<typeof Button>, 'label'>> = {
    confirm: { progress: writes.confirm, onPress: writes.confirm.run },
    complete: {
      progress: writes.complete,
      onPress: () => (isEarly() ? setAsking('complete') : writes.complete.run()),
    },
    charge: { onPress: () => navigate('Tabs', { screen: 'Pos', params: { bookingId: booking.id } }, { pop: true }) },
    reschedule: { onPress: onReschedule },
    decline: { onPress: () => setAsking('decline') },
    noShow: { onPress: () => setAsking('noShow') },
    cancel: { onPress: () => setAsking('cancel') },
  };
  const question = asking === 'noShow' && isEarly() ? 'earlyNoShow' : asking;
  const [main, ...others] = stepsFor(booking);

  return (
    <TapPause after={booking.status} gap="sm">
      {others.length > 0 && (
        <Stack row wrap>
          {others.map(step => (
            <SmallButton key={step} label={t(`bookings.steps.${step}`)} style={styles.other} {...buttons[step]} />
          ))}
        </Stack>
      )}
      {main && <Button kind={main === 'charge' ? 'pay' : 'primary'} label={t(`bookings.steps.${main}`)} {...buttons[main]} />}
      {asking && question && (
        <ConfirmDialog
          visible={bookingAllows(booking, asking)}
          title={t(`bookings.ask.${question}.title`)}
          message={t(`bookings.ask.${question}.message`)}
          confirmLabel={t(`bookings.steps.${asking}`)}
          // "Cancel" would read as cancelling the booking.
          cancelLabel={t(asking === 'complete' ? 'bookings.notYet' : 'bookings.keep')}
          kind={asking === 'complete' ? 'primary' : 'danger'}
          progress={writes[asking]}
          onConfirm={() => writes[asking].run()}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </TapPause>
  );
}

const styles = StyleSheet.create({ other: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.sm } });
