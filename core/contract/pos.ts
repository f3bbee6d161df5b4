import type { EndpointTable } from './common';

export const posEndpoints = {} satisfies EndpointTable;
