import { z } from 'zod';
import { checkHealth } from '../services/checkHealth';
import { publicRoute } from './route';

export const systemRoutes = [
  publicRoute(
    {
      call: 'GET /health',
      summary: 'Check the server and its database',
      reply: z.object({ status: z.literal('ok') }),
    },
    ({ context }) => checkHealth(context),
  ),
  publicRoute(
    { call: 'GET /openapi.json', summary: 'Describe this API', reply: z.object({}).loose() },
    ({ request }) => Promise.resolve({ ...request.server.swagger() }),
  ),
];
