// An in-memory API that stores and returns records. Business rules are tested on the real server.

import { type ChangeEvent, getChangedMessage, getRemovedId } from '../../src/api/sync';
import { removeRecord, upsertRecord } from '../../src/lib/records';
import type { Fetch } from '../../src/services/Services';
import {
  buildCompany,
  buildConnection,
  buildQueue,
  buildUser,
  QUEUE_ID,
  USER_ID,
} from '../factories';
import { createCoreRoutes, type ServerData } from './coreRoutes';
import { buildErrorResponse, type Route } from './defineRoute';
import { createFakeSocket } from './fakeSocket';

type Fault = Response | 'timeout' | 'lostResponse';

export type FakeServer = ReturnType<typeof createFakeServer>;

export function createFakeServer(seed: Partial<ServerData> = {}) {
  const data: ServerData = {
    user: buildUser({ id: USER_ID }),
    company: buildCompany(),
    colleagues: [],
    queues: [buildQueue({ id: QUEUE_ID })],
    tags: [],
    connections: [buildConnection()],
    conversations: [],
    messages: [],
    conversationEvents: [],
    changeLog: [],
    ...seed,
  };
  /** The requests that reached a route. `line` is the method and path, such as "GET /sync". */
  const requests: { line: string; query: URLSearchParams; body: unknown }[] = [];
  const faults: { pattern: RegExp; fault: Fault }[] = [];
  const appliedKeys = new Set<string | null>();
  const routes = createCoreRoutes(data, publishEvent);
  const socket = createFakeSocket(() => isReachable);
  let isReachable = true;

  /** Stores the change, logs it for /sync and sends it on the socket. */
  function publishEvent(event: ChangeEvent): void {
    const message = getChangedMessage(event);
    if (message) data.messages = upsertRecord(data.messages, message);
    if (event.type === 'conversation.updated') {
      data.conversations = upsertRecord(data.conversations, event.data);
    }
    const removedId = getRemovedId(event, 'conversation.updated');
    if (removedId) data.conversations = removeRecord(data.conversations, removedId);
    data.changeLog.push(event);
    socket.emitFrame({ ...event, position: String(data.changeLog.length) });
  }

  function runRoute({ pathname, searchParams: query }: URL, init: RequestInit): Response {
    const key = new Headers(init.headers).get('Idempotency-Key');
    if (appliedKeys.has(key)) {
      return new Response(null, { status: 204, headers: { 'Idempotent-Replayed': 'true' } });
    }
    const route = routes.find(
      ({ method, pattern }) => method === init.method && pattern.test(pathname),
    );
    if (!route) return buildErrorResponse(404, 'not_found');

    const id = decodeURIComponent(route.pattern.exec(pathname)?.[1] ?? '');
    const body: unknown = typeof init.body === 'string' ? JSON.parse(init.body) : undefined;
    requests.push({ line: `${init.method} ${pathname}`, query, body });
    const result = route.handleRequest({ id, query, body });
    if (result instanceof Response) return result;
    if (key) appliedKeys.add(key);
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }

  const fetch: Fetch = async (urlText, init) => {
    if (!isReachable) throw new TypeError('connection refused');
    const url = new URL(urlText);
    const index = faults.findIndex(({ pattern }) => pattern.test(`${init.method} ${url.pathname}`));
    const fault = index >= 0 ? faults.splice(index, 1)[0]?.fault : undefined;
    if (fault instanceof Response) return fault;
    if (fault === 'timeout') {
      return new Promise((_, reject) => init.signal?.addEventListener('abort', reject));
    }
    const response = runRoute(url, init);
    if (fault === 'lostResponse') throw new TypeError('connection reset');
    return response;
  };

  return {
    data,
    requests,
    socket,
    fetch,
    publishEvent,
    /** Added routes take precedence over the core ones. */
    addRoutes: (newRoutes: Route[]) => void routes.unshift(...newRoutes),
    /** `pattern` is matched against the method and path. */
    failNextRequest: (pattern: RegExp, fault: Fault) => void faults.push({ pattern, fault }),
    setReachable: (value: boolean) => {
      isReachable = value;
      if (!value) socket.closeConnection();
    },
  };
}
