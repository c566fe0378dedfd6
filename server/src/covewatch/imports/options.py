from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class ReadOptions:
    where: Sequence[tuple[str, str]] = ()
    crs: str | None = None
    lat_field: str | None = None
    lng_field: str | None = None
