import type { EndpointTable } from './common';

export const placeEndpoints = {} satisfies EndpointTable;
