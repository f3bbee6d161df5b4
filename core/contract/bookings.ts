import type { EndpointTable } from './common';

export const bookingEndpoints = {} satisfies EndpointTable;
