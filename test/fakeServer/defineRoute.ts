import type { ErrorCode } from '../../src/api/errors';
import type { paths } from '../../src/api/schema';
import type { Schemas } from '../../src/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Value> = Value extends { content: { 'application/json': infer Json } }
  ? Json
  : void;
type RequestBody<Endpoint> = Endpoint extends { requestBody: infer Body }
  ? JsonContent<Body>
  : never;
type ResponseBody<Endpoint> = Endpoint extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type RouteRequest<Body> = {
  /** The value of the path's parameter. */
  id: string;
  query: URLSearchParams;
  body: Body;
};

export type Route = {
  method: string;
  pattern: RegExp;
  handleRequest(request: RouteRequest<unknown>): unknown;
};

/** The handler returns the body that openapi.json declares, or a Response to refuse the request. */
export function defineRoute<Path extends keyof paths, RouteMethod extends Method>(
  method: RouteMethod,
  path: Path,
  handleRequest: (
    request: RouteRequest<RequestBody<paths[Path][RouteMethod]>>,
  ) => ResponseBody<paths[Path][RouteMethod]> | Response,
): Route {
  const pattern = new RegExp(`^${path.replace(/\{\w+\}/g, '([^/]+)')}$`);
  return { method: method.toUpperCase(), pattern, handleRequest };
}

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  fields: Partial<Schemas['ErrorRead']> = {},
): Response {
  return Response.json({ code, detail: code, field: null, parameters: {}, ...fields }, { status });
}
