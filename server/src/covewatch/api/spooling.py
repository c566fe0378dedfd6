"""Large response bodies, written to a temporary file before they are sent.

A slow client then holds neither memory nor a database connection, and a failure is an error response instead of a
truncated body.
"""

import os
from collections.abc import AsyncIterator, Iterator, Mapping
from functools import partial
from tempfile import SpooledTemporaryFile
from typing import IO, Annotated

from fastapi import Depends
from fastapi.responses import StreamingResponse

CHUNK_SIZE_BYTES = 256 * 1024


async def open_spool_file() -> AsyncIterator[IO[bytes]]:
    with SpooledTemporaryFile(max_size=CHUNK_SIZE_BYTES) as file:
        yield file


# The file is deleted after the response is sent.
SpoolFileDep = Annotated[IO[bytes], Depends(open_spool_file)]


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    file.seek(0)
    return iter(partial(file.read, CHUNK_SIZE_BYTES), b"")


def build_spooled_response(file: IO[bytes], *, media_type: str, headers: Mapping[str, str]) -> StreamingResponse:
    headers = {**headers, "Content-Length": str(file.seek(0, os.SEEK_END))}
    return StreamingResponse(read_chunks(file), media_type=media_type, headers=headers)
