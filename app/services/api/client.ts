import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { FailureBody } from '@quiz/core/failure';
import { ApiError, unreachable } from './failure';

const TIMEOUT_MS = 15_000;
/** For half a megabyte on a poor mobile link that several transfers share. */
export const TRANSFER_TIMEOUT_MS = 200_000;

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type Options = Pick<AxiosRequestConfig, 'timeout' | 'signal' | 'headers'>;

/** Calls our server. Every failure is thrown as an `ApiError`. */
export interface Api {
  /** The reply is JSON, or null for 204. */
  call<Reply>(method: Method, path: string, body?: unknown, options?: Options): Promise<Reply>;
  bytes(path: string, options?: Options): Promise<Uint8Array<ArrayBuffer>>;
  /** For a player that fetches a file itself. */
  addressOf(path: string): string;
}

export interface Credentials {
  token: string;
  onRevoked(token: string): void;
}

function isFailureBody(body: unknown): body is FailureBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** A client is bound to one token, so a call that outlives its sign-in can never act for the next user. */
export function createApi(server: string, credentials?: Credentials): Api {
  const authorization: Record<string, string> = credentials ? { Authorization: `Bearer ${credentials.token}` } : {};

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const headers = { ...request.headers, ...authorization };
    const config = { baseURL: server, timeout: TIMEOUT_MS, validateStatus: null, ...request, headers };
    // Loaded by the first call, and in a task of its own, so that it holds up neither the start nor that call's screen.
    const reply = await import('axios')
      .then(({ default: axios }) => axios.request<unknown>(config))
      .catch(() => Promise.reject(unreachable()));
    if (reply.status < 300) return reply;
    if (!isFailureBody(reply.data)) throw unreachable();
    if (reply.status === 401 && reply.data.code === 'unauthorized') credentials?.onRevoked(credentials.token);
    throw new ApiError({ ...reply.data, kind: 'refused', status: reply.status });
  }

  return {
    async call<Reply>(method: Method, url: string, body?: unknown, options?: Options): Promise<Reply> {
      // Without a body, axios would still announce a form, which the server refuses.
      const headers = body === undefined ? { 'Content-Type': false } : options?.headers;
      const { status, data } = await send({ ...options, method, url, data: body, headers });
      if (status === 204) return null as Reply;
      if (typeof data !== 'object' || data === null) throw unreachable();
      return data as Reply;
    },
    async bytes(url, options) {
      // The device keeps these itself, and a second try must not be answered with the first one's bad copy.
      const headers = { 'Cache-Control': 'no-cache' };
      const { data } = await send({
        timeout: TRANSFER_TIMEOUT_MS,
        ...options,
        url,
        headers,
        responseType: 'arraybuffer',
      });
      return new Uint8Array(data as ArrayBuffer);
    },
    addressOf: (path) => server + path,
  };
}
