import { expireBooking } from '../../features/bookings/actions';
import { sendMail, sendOrderMail } from '../../features/orderMail/queue';
import { expireUnpaidOrder } from '../../features/payments/outcomes';
import { sendCardRefund } from '../../features/payments/refundJob';
import { removeUnusedPhoto } from '../../features/photos/actions';
import type { JobHandler, Jobs } from './jobs';

export const JOB_HANDLERS: { [Kind in keyof Jobs]: JobHandler<Kind> } = {
  cardExpiry: expireUnpaidOrder,
  cardRefund: sendCardRefund,
  expireBooking,
  mail: sendMail,
  orderMail: sendOrderMail,
  unusedPhoto: removeUnusedPhoto,
};
