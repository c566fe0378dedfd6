"""Serves the fake providers on loopback, so that a test or benchmark of `covewatch serve` calls no real service."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import httpx

from covewatch.providers import ProviderName
from dev.providers.transport import FakeTransport

PROVIDER_NAMES_BY_VARIABLE = {
    "OPEN_METEO_URL": ProviderName.WEATHER,
    "RAINVIEWER_URL": ProviderName.RADAR,
    "USGS_URL": ProviderName.LEVELS,
}


@contextmanager
def serve_fake_providers(transports: Mapping[ProviderName, FakeTransport]) -> Iterator[dict[str, str]]:
    """Yield the environment variables that direct a server process to `transports`."""

    class RequestHandler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            request = httpx.Request("GET", f"{origin}{self.path}")
            transport = transports[ProviderName(self.path.split("/")[1])]
            transport.requests.append(request)
            response = transport.build_response(request)
            self.send_response_only(response.status_code)
            self.end_headers()
            self.wfile.write(response.content)

    with ThreadingHTTPServer(("127.0.0.1", 0), RequestHandler) as server:
        origin = f"http://127.0.0.1:{server.server_port}"
        urls = {variable: f"{origin}/{name}" for variable, name in PROVIDER_NAMES_BY_VARIABLE.items()}
        Thread(target=server.serve_forever).start()
        try:
            yield urls | {"no_proxy": "127.0.0.1"}
        finally:
            server.shutdown()
