import httpx

from ansero.channels.errors import ChannelError, FailureKind

# Raised before any byte of the request has been written.
NOT_SENT_ERRORS = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout)


async def send_request(http_client: httpx.AsyncClient, request: httpx.Request) -> httpx.Response:
    try:
        return await http_client.send(request)
    except NOT_SENT_ERRORS as error:
        raise ChannelError(FailureKind.RETRYABLE, "the channel could not be reached") from error
    except httpx.HTTPError as error:
        kind = FailureKind.RETRYABLE if request.method == "GET" else FailureKind.UNKNOWN_OUTCOME
        raise ChannelError(kind, "the channel did not answer") from error
