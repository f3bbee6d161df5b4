import type { EndpointTable } from './common';

export const serviceEndpoints = {} satisfies EndpointTable;
