"""Downloads a file from a URL that a channel supplied."""

from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass

import httpx

from ansero.channels.errors import ChannelError, FailureKind

MAX_REDIRECT_COUNT = 3
META_CDN_DOMAINS = ("fbsbx.com", "fbcdn.net", "cdninstagram.com", "whatsapp.net")


@dataclass(frozen=True)
class AllowedHosts:
    # The channel's configured API. Its origin is allowed.
    base_url: str
    # Their subdomains are allowed over HTTPS on the default port.
    domains: Sequence[str] = ()

    def __contains__(self, url: httpx.URL) -> bool:
        base_url = httpx.URL(self.base_url)
        if (url.scheme, url.netloc) == (base_url.scheme, base_url.netloc):
            return True
        is_subdomain = any(url.host.endswith(f".{domain}") for domain in self.domains)
        return is_subdomain and url.scheme == "https" and url.port is None


async def stream_download(
    http_client: httpx.AsyncClient,
    url: str,
    allowed_hosts: AllowedHosts,
    headers: dict[str, str] | None = None,
) -> AsyncIterator[bytes]:
    """Check url and each redirect against allowed_hosts before requesting it."""
    try:
        request = http_client.build_request("GET", url, headers=headers)
        for _ in range(MAX_REDIRECT_COUNT + 1):
            if request.url not in allowed_hosts:
                break
            response = await http_client.send(request, stream=True)
            try:
                if response.next_request is None:
                    async for chunk in response.raise_for_status().aiter_bytes():
                        yield chunk
                    return
                request = response.next_request
            finally:
                await response.aclose()
    except httpx.InvalidURL as error:
        raise ChannelError(FailureKind.MESSAGE, "the file has no valid address") from error
    except httpx.HTTPError:
        # The original error names the URL, whose query string is a credential.
        raise ChannelError(FailureKind.RETRYABLE, "the file could not be downloaded") from None
    raise ChannelError(FailureKind.MESSAGE, "the file is not on the channel's own servers")
