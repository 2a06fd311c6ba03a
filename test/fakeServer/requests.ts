import type { FakeServer } from './createFakeServer';

export function listWrites(server: FakeServer) {
  return server.requests.filter(({ line }) => !/^GET |\/auth\/login$/.test(line));
}

/** `pattern` is matched against the method and path. */
export function listRequestBodies(server: FakeServer, pattern: RegExp): unknown[] {
  return server.requests.filter(({ line }) => pattern.test(line)).map(({ body }) => body);
}
