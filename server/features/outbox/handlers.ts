import { expireBooking } from '../bookings/actions';
import { sendMail, sendOrderMail } from '../orderMail/queue';
import { expireUnpaidOrder } from '../payments/outcomes';
import { sendCardRefund } from '../payments/refundJob';
import { removeUnusedPhoto } from '../photos/actions';
import type { JobHandler, Jobs } from './jobs';

export const JOB_HANDLERS: { [Kind in keyof Jobs]: JobHandler<Kind> } = {
  cardExpiry: expireUnpaidOrder,
  cardRefund: sendCardRefund,
  expireBooking,
  mail: sendMail,
  orderMail: sendOrderMail,
  unusedPhoto: removeUnusedPhoto,
};
