import { expireBooking } from '../bookings/actions';
import { expireUnpaidOrder } from '../payments/outcomes';
import { sendCardRefund } from '../payments/refundJob';
import { removeUnusedPhoto } from '../photos/actions';
import type { JobHandler, Jobs } from './jobs';

export const JOB_HANDLERS: { [Kind in keyof Jobs]: JobHandler<Kind> } = {
  cardExpiry: expireUnpaidOrder,
  cardRefund: sendCardRefund,
  expireBooking,
  mail: async ({ mailer }, _storeId, mail) => mailer?.send(mail),
  unusedPhoto: removeUnusedPhoto,
};
