import { expireBooking } from '../bookings/actions';
import type { JobHandler, Jobs } from './jobs';

export const JOB_HANDLERS: { [Kind in keyof Jobs]: JobHandler<Kind> } = {
  expireBooking,
  mail: async ({ mailer }, _storeId, mail) => mailer?.send(mail),
};
