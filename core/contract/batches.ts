import type { EndpointTable } from './common';

export const batchEndpoints = {} satisfies EndpointTable;
