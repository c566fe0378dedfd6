"""Sends a body on a raw connection. An HTTP client would write all of it before it read the response."""

import asyncio
from dataclasses import dataclass

import httpx

BODY_SIZE_BYTES = 1024**3
CHUNK = bytes(64 * 1024)
MULTIPART_CONTENT_TYPE = "multipart/form-data; boundary=x"
MULTIPART_PREFIX = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


@dataclass(frozen=True)
class EarlyResponse:
    status_code: int
    # Includes what was still in the socket's buffers.
    sent_bytes: int


async def send_oversized_body(request: httpx.Request, *, is_chunked: bool) -> EarlyResponse:
    """Send chunks until the response arrives, or declare `BODY_SIZE_BYTES` and send nothing."""
    reader, writer = await asyncio.open_connection(request.url.host, request.url.port)
    head_lines = [
        f"{request.method} {request.url.path} HTTP/1.1",
        *(f"{name}: {request.headers[name]}" for name in ("Host", "Content-Type", "Authorization")),
        "Transfer-Encoding: chunked" if is_chunked else f"Content-Length: {BODY_SIZE_BYTES}",
    ]
    writer.write("\r\n".join([*head_lines, "", ""]).encode())
    status_line = asyncio.create_task(reader.readline())
    sent_bytes = 0
    while is_chunked and not status_line.done() and sent_bytes < BODY_SIZE_BYTES:
        chunk = CHUNK if sent_bytes else MULTIPART_PREFIX
        writer.write(b"%x\r\n%b\r\n" % (len(chunk), chunk))
        sent_bytes += len(chunk)
        await writer.drain()
        # `drain` returns without yielding while the buffer has room.
        await asyncio.sleep(0)
    status_code = int((await status_line).split()[1])
    writer.transport.abort()
    return EarlyResponse(status_code, sent_bytes)
