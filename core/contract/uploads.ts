import type { EndpointTable } from './common';

export const uploadEndpoints = {} satisfies EndpointTable;
