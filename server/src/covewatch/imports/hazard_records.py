"""Reads a hazard's type, note, depth and date from the attributes of a feature."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, tzinfo
from typing import TypeVar

from covewatch.api.schemas import MIN_TIMESTAMP
from covewatch.hazards.rules import MAX_DEPTH_FT, MAX_NOTE_LENGTH, MIN_DEPTH_FT
from covewatch.hazards.types import HazardType
from covewatch.imports.errors import InvalidValueError
from covewatch.imports.features import Feature, FeatureSet
from covewatch.imports.fields import find_fields, normalize_field_name, require_field
from covewatch.imports.report import Diagnostic, ImportReport
from covewatch.imports.values import FEET_BY_UNIT, parse_number, parse_timestamp, select_date_formats

TYPE_FIELDS = ("hazard_type", "type", "kind", "category", "sym")
NOTE_FIELDS = ("name", "title", "description", "desc", "note", "notes", "comment", "comments", "cmt", "remarks")
DEPTH_FIELDS = (*(f"depth_{unit}" for unit in FEET_BY_UNIT), "depth")
DATE_FIELDS = ("observed_at", "observed", "date_observed", "reported", "date_reported", "date", "timestamp", "time")

KEYWORDS_BY_TYPE = {
    HazardType.STUMP: {"stump", "snag", "timber"},
    HazardType.ROCK: {"rock", "boulder", "ledge", "reef"},
    HazardType.SHALLOW: {"shallow", "shoal", "sandbar"},
    HazardType.DEBRIS: {"debris", "log", "deadhead", "wreck"},
}

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class HazardFields:
    """Which fields of a file hold each attribute. `fixed_type` applies in the absence of `type_field`."""

    fixed_type: HazardType
    type_field: str | None
    note_fields: list[str]
    depth_field: str | None
    date_field: str | None
    date_formats: Sequence[str]


@dataclass(frozen=True)
class HazardRecord:
    type: HazardType
    note: str | None
    depth_ft: float | None
    observed_at: datetime | None


def select_hazard_fields(
    feature_set: FeatureSet, *, hazard_type: HazardType | None, type_field: str | None, report: ImportReport
) -> HazardFields:
    if type_field is not None:
        type_field = require_field(feature_set.field_names, type_field, flag="--type-field")
    elif hazard_type is None:
        type_field = feature_set.find_populated_field(TYPE_FIELDS)
    if hazard_type is None and type_field is None:
        report.warnings.append(
            Diagnostic("all rows", "no type field, so the type is other; pass --type or --type-field")
        )
    date_field = feature_set.find_populated_field(DATE_FIELDS)
    return HazardFields(
        fixed_type=hazard_type or HazardType.OTHER,
        type_field=type_field,
        note_fields=find_fields(feature_set.field_names, NOTE_FIELDS),
        depth_field=_select_depth_field(feature_set, report),
        date_field=date_field,
        date_formats=select_date_formats(feature_set.list_values(date_field) if date_field else []),
    )


def build_hazard_record(
    feature: Feature, fields: HazardFields, *, time_zone: tzinfo, now: datetime, report: ImportReport
) -> HazardRecord:
    """An unreadable depth or date is omitted with a warning, since the position alone is worth a pin."""

    def parse_optional_value(field_name: str | None, parse_text: Callable[[str], ValueT]) -> ValueT | None:
        if field_name is None or field_name not in feature.attributes:
            return None
        try:
            return parse_text(feature.attributes[field_name])
        except InvalidValueError as error:
            report.warnings.append(Diagnostic(feature.label, f"{field_name} omitted: {error}"))
            return None

    type_text = parse_optional_value(fields.type_field, str) or fields.fixed_type.value
    hazard_type = parse_hazard_type(type_text)
    note_parts = [feature.attributes[name] for name in fields.note_fields if name in feature.attributes]
    if type_text.casefold() != hazard_type:
        note_parts.insert(0, type_text if hazard_type is HazardType.OTHER else type_text.replace("_", " "))
    depth_unit = normalize_field_name(fields.depth_field or "").removeprefix("depth")
    return HazardRecord(
        type=hazard_type,
        note=_build_note(note_parts, feature.label, report),
        depth_ft=parse_optional_value(fields.depth_field, lambda text: _parse_depth_ft(text, default_unit=depth_unit)),
        observed_at=parse_optional_value(
            fields.date_field, lambda text: _parse_observed_at(text, fields.date_formats, time_zone, now)
        ),
    )


def parse_hazard_type(text: str) -> HazardType:
    words = re.findall(r"[a-z]+", text.casefold())
    word_forms = {*words, *(word.removesuffix("s") for word in words)}
    matching_types = [hazard_type for hazard_type, keywords in KEYWORDS_BY_TYPE.items() if keywords & word_forms]
    return matching_types[0] if len(matching_types) == 1 else HazardType.OTHER


def _select_depth_field(feature_set: FeatureSet, report: ImportReport) -> str | None:
    """Ignore a field with only negative depths, since many surveys use the minus sign for below the surface."""
    field_name = feature_set.find_populated_field(DEPTH_FIELDS)
    if field_name is None:
        return None
    if all(value.startswith(("-", "\N{MINUS SIGN}")) for value in feature_set.list_values(field_name)):
        reason = f"{field_name} omitted: every value is negative, but a depth below the surface must be positive"
        report.warnings.append(Diagnostic("all rows", reason))
        return None
    return field_name


def _build_note(parts: list[str], label: str, report: ImportReport) -> str | None:
    note = " · ".join(dict.fromkeys(parts))
    if len(note) <= MAX_NOTE_LENGTH:
        return note or None
    report.warnings.append(Diagnostic(label, f"note truncated from {len(note)} to {MAX_NOTE_LENGTH} characters"))
    return note[: MAX_NOTE_LENGTH - 1] + "…"


def _parse_depth_ft(text: str, *, default_unit: str) -> float:
    depth_text = text.casefold().replace("'", "ft").removesuffix(".")
    unit = next((unit for unit in FEET_BY_UNIT if depth_text.endswith(unit)), default_unit)
    if not unit:
        raise InvalidValueError(f"{text!r} has no unit; name the field depth_ft or depth_m")
    depth_ft = round(parse_number(depth_text.removesuffix(unit)) * FEET_BY_UNIT[unit], 1)
    if not MIN_DEPTH_FT <= depth_ft <= MAX_DEPTH_FT:
        raise InvalidValueError(f"{text!r} is outside the range of {MIN_DEPTH_FT} to {MAX_DEPTH_FT} ft")
    return depth_ft


def _parse_observed_at(text: str, date_formats: Sequence[str], time_zone: tzinfo, now: datetime) -> datetime:
    observed_at = parse_timestamp(text, default_time_zone=time_zone, date_formats=date_formats)
    if not MIN_TIMESTAMP <= observed_at <= now:
        raise InvalidValueError(f"{text!r} is in the future or before {MIN_TIMESTAMP.year}")
    return observed_at
