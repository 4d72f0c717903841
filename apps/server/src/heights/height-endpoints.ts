import { elevationRequestSchema } from '@route-distance/contract';
import type { Endpoints } from '../http/endpoints';

export const heightEndpoints: Endpoints = (api, { readHeights }) => {
  api.post(
    '/elevation',
    { schema: { body: elevationRequestSchema } },
    ({ body }) => readHeights(body.points),
  );
};
