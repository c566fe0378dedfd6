"""Stores imported hazards. A repeated import updates their attributes, and never their status or votes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from shapely import MultiPoint, Point
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.hazards.models import Hazard, HazardTombstone
from covewatch.hazards.revisions import reserve_revisions
from covewatch.hazards.types import HazardType
from covewatch.imports.features import Feature, FeatureSet
from covewatch.imports.hazard_records import HazardRecord, build_hazard_record, select_hazard_fields
from covewatch.imports.locking import acquire_import_lock
from covewatch.imports.positions import describe_position_on_land
from covewatch.imports.report import Diagnostic, ImportReport, Outcome, ProgressCallback, ignore_progress
from covewatch.lakes.models import Lake
from covewatch.lakes.placement import find_lake_ids_for_positions
from covewatch.lakes.schemas import Position

# An imported hazard's id is derived from its position, rounded to about 1 m. Changing either constant would make the
# next import of a file duplicate its hazards.
HAZARD_ID_NAMESPACE = UUID("6f0c1d0e-52c7-4b5e-9a43-7d2f8be1c3a9")
HAZARD_ID_DECIMAL_PLACES = 5


@dataclass(frozen=True)
class HazardImportOptions:
    source: str
    hazard_type: HazardType | None = None
    type_field: str | None = None


@dataclass(frozen=True)
class PlacedPoint:
    feature: Feature
    position: Position
    hazard_id: UUID
    lake_id: UUID


class HazardRow(NamedTuple):
    """The columns that an import writes. ORM entities would take several times as long."""

    id: UUID
    lake_id: UUID
    lat: float
    lng: float
    observed_at: datetime
    type: HazardType = HazardType.OTHER
    note: str | None = None
    depth_ft: float | None = None
    source: str | None = None


async def import_hazards(
    session: AsyncSession,
    *,
    feature_set: FeatureSet,
    options: HazardImportOptions,
    now: datetime,
    on_progress: ProgressCallback = ignore_progress,
) -> ImportReport:
    report = ImportReport(skipped=list(feature_set.skipped), warnings=list(feature_set.warnings))
    fields = select_hazard_fields(
        feature_set, hazard_type=options.hazard_type, type_field=options.type_field, report=report
    )
    await acquire_import_lock(session)
    points = await _place_points(session, _extract_points(feature_set.features, report), report)
    stored_rows_by_id = await _lock_stored_rows(session, points)
    deleted_ids = await _find_tombstone_ids(session, points) - stored_rows_by_id.keys()
    time_zones = await _load_time_zones(session, points)

    changed_rows = []
    for completed_count, point in enumerate(points):
        on_progress(completed_count, len(points))
        if point.hazard_id in deleted_ids:
            report.skipped.append(Diagnostic(point.feature.label, "deleted after an earlier import"))
            continue
        record = build_hazard_record(point.feature, fields, time_zone=time_zones[point.lake_id], now=now, report=report)
        stored_row = stored_rows_by_id.get(point.hazard_id)
        row = _apply_record(stored_row or _build_row(point, now), record, options.source)
        if row == stored_row:
            report.counts[Outcome.UNCHANGED] += 1
        else:
            report.counts[Outcome.UPDATED if stored_row else Outcome.CREATED] += 1
            changed_rows.append(row)
    if changed_rows:
        await _upsert_rows(session, changed_rows, now)
    return report


def _extract_points(features: list[Feature], report: ImportReport) -> list[tuple[Feature, Position]]:
    points = []
    for feature in features:
        match feature.geometry:
            case Point() as point:
                points.append((feature, Position(lat=point.y, lng=point.x)))
            case MultiPoint() as multi_point:
                points += [(feature, Position(lat=point.y, lng=point.x)) for point in multi_point.geoms]
            case geometry:
                reason = f"a {geometry.geom_type} is not a point, and one pin would misrepresent its extent"
                report.skipped.append(Diagnostic(feature.label, reason))
    return points


async def _place_points(
    session: AsyncSession, points: list[tuple[Feature, Position]], report: ImportReport
) -> list[PlacedPoint]:
    lake_ids = await find_lake_ids_for_positions(session, positions=[position for _, position in points])
    points_by_hazard_id: dict[UUID, PlacedPoint] = {}
    for (feature, position), lake_id in zip(points, lake_ids, strict=True):
        coordinates = f"{position.lat:.{HAZARD_ID_DECIMAL_PLACES}f}, {position.lng:.{HAZARD_ID_DECIMAL_PLACES}f}"
        hazard_id = uuid5(HAZARD_ID_NAMESPACE, coordinates)
        if lake_id is None:
            report.skipped.append(Diagnostic(feature.label, describe_position_on_land(position)))
        elif duplicate := points_by_hazard_id.get(hazard_id):
            report.skipped.append(Diagnostic(feature.label, f"same position as {duplicate.feature.label}"))
        else:
            points_by_hazard_id[hazard_id] = PlacedPoint(feature, position, hazard_id, lake_id)
    return list(points_by_hazard_id.values())


def _build_id_array(ids: list[UUID]) -> ColumnElement[Sequence[UUID]]:
    """Bind `ids` as one parameter. IN binds one for each id, and a statement can have only 65,535."""
    return literal(ids, ARRAY(Uuid))


async def _lock_stored_rows(session: AsyncSession, points: list[PlacedPoint]) -> dict[UUID, HazardRow]:
    hazard_ids = _build_id_array([point.hazard_id for point in points])
    columns = [Hazard.__table__.columns[field_name] for field_name in HazardRow._fields]
    statement = select(*columns).where(Hazard.id == any_(hazard_ids)).order_by(Hazard.id)
    rows = map(HazardRow._make, await session.execute(statement.with_for_update(key_share=True)))
    return {row.id: row for row in rows}


async def _find_tombstone_ids(session: AsyncSession, points: list[PlacedPoint]) -> set[UUID]:
    hazard_ids = _build_id_array([point.hazard_id for point in points])
    statement = select(HazardTombstone.hazard_id).where(HazardTombstone.hazard_id == any_(hazard_ids))
    return set(await session.scalars(statement))


async def _load_time_zones(session: AsyncSession, points: list[PlacedPoint]) -> dict[UUID, ZoneInfo]:
    lake_ids = _build_id_array(list({point.lake_id for point in points}))
    rows = await session.execute(select(Lake.id, Lake.time_zone).where(Lake.id == any_(lake_ids)))
    return {lake_id: ZoneInfo(time_zone) for lake_id, time_zone in rows}


def _build_row(point: PlacedPoint, now: datetime) -> HazardRow:
    return HazardRow(point.hazard_id, point.lake_id, point.position.lat, point.position.lng, observed_at=now)


def _apply_record(row: HazardRow, record: HazardRecord, source: str) -> HazardRow:
    return row._replace(
        type=record.type,
        note=record.note,
        depth_ft=record.depth_ft,
        observed_at=record.observed_at or row.observed_at,
        source=source,
    )


async def _upsert_rows(session: AsyncSession, rows: list[HazardRow], now: datetime) -> None:
    revisions = await reserve_revisions(session, lake_ids=[row.lake_id for row in rows])
    values = [
        row._asdict() | {"revision": revision, "created_at": now, "updated_at": now}
        for row, revision in zip(rows, revisions, strict=True)
    ]
    statement = insert(Hazard).execution_options(render_nulls=True)
    updates = {name: statement.excluded[name] for name in (*HazardRow._fields, "revision", "updated_at")}
    await session.execute(statement.on_conflict_do_update(index_elements=[Hazard.id], set_=updates), values)
