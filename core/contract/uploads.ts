import { z } from 'zod';
import type { EndpointTable } from './common';

export const uploadEndpoints = {
  'POST /uploads': {
    summary: 'Store a JPEG, PNG, WebP or GIF photo, sent as the body or as the one file of a form. A product must name it within a day',
    access: 'owner',
    status: 201,
    response: z.object({ url: z.string().describe('Open to anyone who has it. Add `?size=small` for a thumbnail') }),
  },
} satisfies EndpointTable;
