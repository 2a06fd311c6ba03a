import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError, ReplayedRequestError, ServerError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';
import type { Fetch } from '../services/Services';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

type ApiClientOptions = {
  fetch: Fetch;
  serverUrl: string;
  token?: string;
  idempotencyKey?: string;
  /** Sees every failure, except a request that its caller aborted. */
  onError?: (error: unknown) => void;
};

/** Every method rejects with one of the types in errors.ts unless the status is 2xx. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl: options.serverUrl,
    headers: {
      Authorization: options.token && `Bearer ${options.token}`,
      'Idempotency-Key': options.idempotencyKey,
    },
    fetch: async (request) => {
      try {
        return await requireSuccess(await fetchWithTimeout(options.fetch, request));
      } catch (error) {
        if (!request.signal.aborted) options.onError?.(error);
        throw error;
      }
    },
  });
}

export function unwrapResponse<Data>(result: { data?: Data; response: Response }): Data {
  if (result.data === undefined) {
    throw new ServerError(`response with status ${result.response.status} has no body`);
  }
  return result.data;
}

/** The timeout covers the body too, which can stall after the headers have arrived. */
async function fetchWithTimeout(fetch: Fetch, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', () => controller.abort());
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: request.headers,
      body: (await request.text()) || undefined,
      signal: controller.signal,
    });
    const { status, headers } = response;
    return new Response((await readBody(response, controller.signal)) || null, { status, headers });
  } catch (cause) {
    throw new NetworkError(`${request.method} request received no response`, { cause });
  } finally {
    clearTimeout(timeout);
  }
}

/** On Android, text() of expo/fetch never settles if the body is aborted or its connection drops. */
function readBody(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('signal was aborted before the body ended'));
    if (signal.aborted) rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    response.text().then(resolve, reject);
  });
}

export async function requireSuccess(response: Response): Promise<Response> {
  const { status, headers } = response;
  if (headers.has('Idempotent-Replayed')) throw new ReplayedRequestError();
  if (status === 204) return response;

  const isJson = headers.get('Content-Type')?.includes('application/json');
  if (isJson && response.ok) return response;
  if (isJson && status < 500) {
    const body = (await response.json()) as Schemas['ErrorRead'];
    if (typeof body.code === 'string') throw new ApiError(body);
  }
  // A proxy's size limit refuses every repetition too, and retrying would block the partition.
  if (status === 413) {
    const detail = 'request body exceeds the size limit of a proxy';
    throw new ApiError({ code: 'body_too_large', detail, field: null, parameters: {} });
  }
  throw new ServerError(`unexpected response with status ${status}`);
}
