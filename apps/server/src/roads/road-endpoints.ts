import {
  distanceM,
  LIMITS,
  pathLengthM,
  roadRequestSchema,
} from '@route-distance/contract';
import { requireAccount } from '../accounts/require-account';
import type { Endpoints } from '../http/endpoints';
import { Refusal } from '../refusal';

/** Keeps rounding error from refusing a leg of exactly the limit. */
const SLACK_M = 0.001;

export const roadEndpoints: Endpoints = (api, backend) => {
  api.post(
    '/route/road',
    { onRequest: requireAccount(backend), schema: { body: roadRequestSchema } },
    async ({ account, body }) => {
      if (!account.premium) {
        throw new Refusal('premium-required', 'Road-follow needs Premium.');
      }
      requireShort(distanceM(body.from, body.to));
      const line = await backend.findRoad(body);
      const lengthM = pathLengthM(line.geometry);
      requireShort(lengthM);
      return { ...line, lengthM };
    },
  );
};

function requireShort(lengthM: number): void {
  if (lengthM > LIMITS.roadLegM + SLACK_M) {
    throw new Refusal(
      'road-too-long',
      'Segments are limited to 4 km; add an intermediate point.',
    );
  }
}
