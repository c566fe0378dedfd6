"""Stores imported marinas. A repeated import updates their positions and services, and keeps their fuel reports."""

import re
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.imports.errors import ImportFileError
from covewatch.imports.features import Feature, FeatureSet
from covewatch.imports.fields import find_fields, format_fields, require_field
from covewatch.imports.locking import acquire_import_lock
from covewatch.imports.positions import describe_position_on_land
from covewatch.imports.report import Diagnostic, ImportReport, Outcome, ProgressCallback, ignore_progress
from covewatch.lakes.geometry import WGS84_ELLIPSOID
from covewatch.lakes.names import normalize_name
from covewatch.lakes.placement import find_lake_ids_for_positions
from covewatch.lakes.schemas import Position
from covewatch.marinas.models import Marina

NAME_FIELDS = ("marina_name", "marina", "facility_name", "name", "facility", "title")
SERVICES_FIELDS = ("services", "amenities", "facilities")
SERVICE_SEPARATOR_PATTERN = re.compile(r"[,;|]")
EMPTY_VALUE_MARKERS = frozenset({"", "-", "n/a", "#n/a", "na", "none", "null"})
# Farther apart than this, two features with one name on one lake are two marinas, such as two "Public Ramp"s.
MAX_SAME_MARINA_DISTANCE_METERS = 500


async def import_marinas(
    session: AsyncSession,
    *,
    feature_set: FeatureSet,
    name_field: str | None = None,
    on_progress: ProgressCallback = ignore_progress,
) -> ImportReport:
    report = ImportReport(skipped=list(feature_set.skipped), warnings=list(feature_set.warnings))
    name_field = _select_name_field(feature_set, name_field)
    services_fields = find_fields(feature_set.field_names, SERVICES_FIELDS)
    await acquire_import_lock(session)
    positions = [_get_position(feature) for feature in feature_set.features]
    lake_ids = await find_lake_ids_for_positions(session, positions=positions)
    marinas_by_key = await _load_marinas_by_key(session)
    labels_by_marina: dict[Marina, str] = {}

    for index, (feature, position, lake_id) in enumerate(zip(feature_set.features, positions, lake_ids, strict=True)):
        on_progress(index, len(positions))
        name = feature.attributes.get(name_field, "")
        if name.casefold() in EMPTY_VALUE_MARKERS:
            report.skipped.append(Diagnostic(feature.label, f"{name_field} is empty"))
            continue
        if lake_id is None:
            report.skipped.append(Diagnostic(feature.label, describe_position_on_land(position)))
            continue

        candidates = marinas_by_key[lake_id, normalize_name(name)]
        marina = _find_nearest_marina(candidates, position) or Marina(lake_id=lake_id, services=[])
        if marina in labels_by_marina:
            report.skipped.append(Diagnostic(feature.label, f"same marina as {labels_by_marina[marina]}"))
            continue
        labels_by_marina[marina] = feature.label
        marina.name, marina.lat, marina.lng = name, position.lat, position.lng
        if services_fields:
            marina.services = _parse_services(feature, services_fields)

        if marina in candidates:
            report.counts[Outcome.UPDATED if session.is_modified(marina) else Outcome.UNCHANGED] += 1
        else:
            report.counts[Outcome.CREATED] += 1
            candidates.append(marina)
            session.add(marina)
    await session.flush()
    return report


def _select_name_field(feature_set: FeatureSet, name_field: str | None) -> str:
    if name_field is not None:
        return require_field(feature_set.field_names, name_field, flag="--name-field")
    if matching_fields := find_fields(feature_set.field_names, NAME_FIELDS):
        return feature_set.find_populated_field(matching_fields) or matching_fields[0]
    raise ImportFileError(f"No name field; pass --name-field with one of: {format_fields(feature_set.field_names)}")


def _get_position(feature: Feature) -> Position:
    """Map data often has a marina as the polygon of its basin."""
    point = feature.geometry.representative_point()
    return Position(lat=point.y, lng=point.x)


async def _load_marinas_by_key(session: AsyncSession) -> defaultdict[tuple[UUID, str], list[Marina]]:
    marinas_by_key = defaultdict(list)
    for marina in await session.scalars(select(Marina)):
        marinas_by_key[marina.lake_id, normalize_name(marina.name)].append(marina)
    return marinas_by_key


def _find_nearest_marina(marinas: Sequence[Marina], position: Position) -> Marina | None:
    def calculate_distance_meters(marina: Marina) -> float:
        return WGS84_ELLIPSOID.line_length([marina.lng, position.lng], [marina.lat, position.lat])

    marina = min(marinas, key=calculate_distance_meters, default=None)
    return marina if marina and calculate_distance_meters(marina) <= MAX_SAME_MARINA_DISTANCE_METERS else None


def _parse_services(feature: Feature, field_names: Sequence[str]) -> list[str]:
    text = ",".join(feature.attributes.get(field_name, "") for field_name in field_names)
    services_by_folded_name: dict[str, str] = {}
    for service in map(str.strip, SERVICE_SEPARATOR_PATTERN.split(text)):
        if service.casefold() not in EMPTY_VALUE_MARKERS:
            services_by_folded_name.setdefault(service.casefold(), service[0].upper() + service[1:])
    return list(services_by_folded_name.values())
