import json

import httpx


class FakeNetwork(httpx.AsyncBaseTransport):
    """Records the server's outgoing requests and passes them to the fake services."""

    def __init__(self, fakes_app):
        self.requests = []
        self._fakes = httpx.ASGITransport(fakes_app)
        self._interceptors = []

    def intercept_next_request(self, handle_request):
        self._interceptors.append(handle_request)

    def answer_next_request(self, status_code, body):
        async def return_response(request):
            return httpx.Response(status_code, json=body)

        self.intercept_next_request(return_response)

    def fail_next_request(self, error):
        async def raise_error(request):
            raise error

        self.intercept_next_request(raise_error)

    def get_json_bodies(self, path_suffix):
        requests = [request for request in self.requests if request.url.path.endswith(path_suffix)]
        return [json.loads(request.content) for request in requests]

    def get_sent_texts(self):
        return [body["text"]["body"] for body in self.get_json_bodies("/messages")]

    async def handle_async_request(self, request):
        await request.aread()
        self.requests.append(request)
        if self._interceptors:
            return await self._interceptors.pop(0)(request)
        return await self._fakes.handle_async_request(request)
