export const urls = {
  app: String(process.env.E2E_APP_URL),
  api: String(process.env.E2E_API_URL),
  simulator: String(process.env.E2E_SIMULATOR_URL),
};

/** Calls a route of server/dev: the fakes, the simulator or the set-up shortcuts. */
export async function callSimulator<Result = void>(
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const content =
    body instanceof FormData
      ? { body }
      : { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
  const response = await fetchOrThrow(new Request(urls.simulator + path, { method, ...content }));
  return (await response.json()) as Result;
}

export async function fetchOrThrow(request: Request): Promise<Response> {
  const response = await fetch(request);
  if (response.ok) return response;
  const body = await response.text();
  throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
}
