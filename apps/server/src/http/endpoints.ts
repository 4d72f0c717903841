import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Backend } from '../backend';

export type Api = Parameters<FastifyPluginAsyncZod>[0];

/** Adds one concern's calls under `/api`. */
export type Endpoints = (api: Api, backend: Backend) => void;
