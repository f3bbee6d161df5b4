import type { EndpointTable } from './common';

export const deliveryEndpoints = {} satisfies EndpointTable;
