"""Writes hazards as GPX 1.1 waypoints for chartplotters."""

import re
from datetime import datetime
from typing import NamedTuple
from uuid import UUID
from xml.sax.saxutils import escape
from zlib import crc32

from covewatch.hazards.models import HazardStatus
from covewatch.hazards.rules import LABELS_BY_HAZARD_TYPE
from covewatch.hazards.types import HazardType
from covewatch.lakes.names import normalize_name

GPX_MEDIA_TYPE = "application/gpx+xml"
GPX_RESPONSE_SPEC = {"content": {GPX_MEDIA_TYPE: {"schema": {"type": "string"}}}}
GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1"
GPX_FOOTER = "</gpx>"
SAFETY_NOTICE = (
    "Community reports from Covewatch. Not every hazard is marked. Check official charts and keep a lookout."
)

# A prefix, a hyphen and 5 hex digits fit the 10 characters to which some chartplotters truncate a name.
NAME_CODE_COUNT = 16**5
NAME_PREFIXES_BY_TYPE = {
    HazardType.STUMP: "STMP",
    HazardType.ROCK: "ROCK",
    HazardType.SHALLOW: "SHAL",
    HazardType.DEBRIS: "DEBR",
    HazardType.OTHER: "HAZD",
}
# GPX defines no symbols. These are Garmin's names.
SYMBOLS_BY_TYPE = {
    HazardType.STUMP: "Stump",
    HazardType.ROCK: "Reef",
    HazardType.SHALLOW: "Danger Area",
    HazardType.DEBRIS: "Shipwreck",
    HazardType.OTHER: "Skull and Crossbones",
}
GONE_SYMBOL = "Waypoint"
# XML 1.0 cannot hold most control characters, U+FFFE or U+FFFF, even as character references.
SEPARATOR_PATTERN = re.compile(r"[\s\x00-\x1f\x7f-\x9f\ufffe\uffff]+")


class Waypoint(NamedTuple):
    """The columns of a hazard that its waypoint shows."""

    id: UUID
    type: HazardType
    status: HazardStatus
    lat: float
    lng: float
    depth_ft: float | None
    note: str | None
    source: str | None
    observed_at: datetime


def build_file_name(lake_name: str) -> str:
    """The name is ASCII, so that it needs no encoding in a header."""
    return "-".join([*re.findall("[a-z0-9]+", normalize_name(lake_name)), "hazards.gpx"])


def format_gpx_header(*, lake_name: str, now: datetime) -> str:
    return f"""\
<?xml version='1.0' encoding='UTF-8'?>
<gpx version="1.1" creator="Covewatch" xmlns="{GPX_NAMESPACE}">
  <metadata>
    <name>{_escape_text(lake_name)} hazards</name>
    <desc>{SAFETY_NOTICE}</desc>
    <time>{_format_time(now)}</time>
  </metadata>
"""


class WaypointFormatter:
    """Pass the hazards of one file oldest first, so that a new hazard never takes the name of an earlier one."""

    def __init__(self) -> None:
        self._used_names: set[str] = set()

    def format_waypoint(self, hazard: Waypoint) -> str:
        description = _escape_text(_describe_hazard(hazard))
        # The schema fixes this order. Some devices show `cmt` and others `desc`.
        return f"""\
  <wpt lat="{hazard.lat:.7f}" lon="{hazard.lng:.7f}">
    <time>{_format_time(hazard.observed_at)}</time>
    <name>{self._reserve_name(hazard)}</name>
    <cmt>{description}</cmt>
    <desc>{description}</desc>
    <src>{_escape_text(hazard.source) if hazard.source else "Covewatch"}</src>
    <sym>{GONE_SYMBOL if hazard.status is HazardStatus.GONE else SYMBOLS_BY_TYPE[hazard.type]}</sym>
    <type>{hazard.type}</type>
  </wpt>
"""

    def _reserve_name(self, hazard: Waypoint) -> str:
        """Derive the name from the id, so that a hazard has the same name in the next export."""
        code = crc32(hazard.id.bytes)
        while (name := f"{NAME_PREFIXES_BY_TYPE[hazard.type]}-{code % NAME_CODE_COUNT:05X}") in self._used_names:
            code += 1
        self._used_names.add(name)
        return name


def _describe_hazard(hazard: Waypoint) -> str:
    facts = [LABELS_BY_HAZARD_TYPE[hazard.type]]
    if hazard.status is HazardStatus.GONE:
        facts.append("marked gone")
    if hazard.depth_ft is not None:
        facts.append(f"{_describe_depth(hazard.depth_ft)} when reported")
    summary = ", ".join(facts)
    return f"{summary}: {hazard.note}" if hazard.note else summary


def _describe_depth(depth_ft: float) -> str:
    if depth_ft == 0:
        return "at the surface"
    return f"{abs(depth_ft):g} ft {'below' if depth_ft > 0 else 'above'} the surface"


def _escape_text(text: str) -> str:
    return escape(SEPARATOR_PATTERN.sub(" ", text).strip())


def _format_time(time: datetime) -> str:
    return f"{time:%Y-%m-%dT%H:%M:%SZ}"
