import axios from 'axios';
import type { z } from 'zod';
import { FailureError, isRefusal } from '../errors/failure';
import { httpFailureOf } from './http-failure';

const TIMEOUT_MS = 15_000;

export interface ApiRequest<Reply> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Below `/api`. */
  path: string;
  body?: unknown;
  /** Checks the reply. Leave it out where the reply is empty. */
  reply?: z.ZodType<Reply>;
  /** Sent in place of the session's token; null sends none. */
  token?: string | null;
}

export interface Credentials {
  token(): string | undefined;
  /** Told of each 401, with the token that the request carried. */
  onUnauthorized(token: string | undefined): void;
  /** Told when the server refuses a call for want of premium. */
  onPremiumRefused(): void;
}

export interface ApiClient {
  /** Rejects with a `FailureError`, after 15 seconds at the latest. */
  call<Reply = void>(request: ApiRequest<Reply>): Promise<Reply>;
  signWith(credentials: Credentials): void;
}

export function createApiClient(options: {
  serverUrl: string;
  isOffline(): boolean;
}): ApiClient {
  const http = axios.create({ baseURL: `${options.serverUrl}/api` });
  let credentials: Credentials | undefined;

  async function call<Reply>(request: ApiRequest<Reply>) {
    if (options.isOffline()) throw new FailureError({ kind: 'offline' });
    const { method, path, body, reply, token = credentials?.token() } = request;
    // axios's own timeout is only an idle timer on iOS.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    try {
      const { data } = await http.request({
        method,
        url: path,
        data: body,
        signal: deadline.signal,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      });
      return reply?.parse(data) as Reply;
    } catch (error) {
      const failure = httpFailureOf(error);
      if (failure.kind === 'unauthorized' && token !== null)
        credentials?.onUnauthorized(token);
      if (isRefusal(failure, 'premium-required'))
        credentials?.onPremiumRefused();
      const wentOffline = failure.kind === 'unreachable' && options.isOffline();
      throw new FailureError(wentOffline ? { kind: 'offline' } : failure);
    } finally {
      clearTimeout(timer);
    }
  }

  return { call, signWith: (next) => void (credentials = next) };
}
