import { mailWaitingOrders } from './alerts/waitingMail';
import { expireBooking, sendBookingMail } from './bookings/actions';
import { sendOwnerMail } from './mail/sending';
import { bringBackConfirmed } from './orders/dayStartJob';
import { sendOrderMail } from './orders/mailJob';
import { finishSettling } from './orders/settle';
import { expireUnpaidOrder } from './payments/outcomes';
import { flagOverdueRefund, sendCardRefund } from './payments/refundJob';
import { removeUnusedPhoto } from './photos/actions';
import type { JobHandlers } from '../store/outbox/jobs';

export const JOB_HANDLERS: JobHandlers = {
  bookingMail: sendBookingMail,
  cardExpiry: expireUnpaidOrder,
  cardRefund: sendCardRefund,
  dayStart: bringBackConfirmed,
  expireBooking,
  finishSettling,
  mail: sendOwnerMail,
  orderMail: sendOrderMail,
  overdueRefund: flagOverdueRefund,
  unusedPhoto: removeUnusedPhoto,
  waitingOrders: mailWaitingOrders,
};
