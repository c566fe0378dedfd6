"""Stores imported lakes. A lake that exists already is updated, so that it keeps its id and its hazards."""

from dataclasses import dataclass
from uuid import UUID

from geoalchemy2.shape import to_shape
from shapely.geometry.base import BaseGeometry
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.imports.features import FeatureSet
from covewatch.imports.lake_records import UNNAMED_LAKE_NAME, LakeRecord, build_lake_records
from covewatch.imports.locking import acquire_import_lock
from covewatch.imports.report import Diagnostic, ImportReport, Outcome, ProgressCallback, ignore_progress
from covewatch.lakes.models import WGS84_SRID, Lake, LakeBoundary, LakeSubdivision
from covewatch.lakes.names import normalize_name
from covewatch.lakes.shorelines import add_lake, replace_shoreline

MIN_SHARED_AREA_FRACTION = 0.5


@dataclass(frozen=True)
class LakeImportOptions:
    region: str
    time_zone: str
    name: str | None = None
    name_field: str | None = None
    source: str | None = None


@dataclass(frozen=True)
class LakeMatch:
    lake: Lake
    shoreline: BaseGeometry
    shared_area: float


async def import_lakes(
    session: AsyncSession,
    *,
    feature_set: FeatureSet,
    options: LakeImportOptions,
    on_progress: ProgressCallback = ignore_progress,
) -> ImportReport:
    report = ImportReport(skipped=list(feature_set.skipped), warnings=list(feature_set.warnings))
    records = build_lake_records(feature_set, name=options.name, name_field=options.name_field, report=report)
    await acquire_import_lock(session)

    labels_by_lake_id: dict[UUID, str] = {}
    for completed_count, record in enumerate(records):
        on_progress(completed_count, len(records))
        match = await _find_same_lake(session, record)
        if match is None:
            lake = Lake(name=record.name, region=options.region, time_zone=options.time_zone, source=options.source)
            await add_lake(session, lake=lake, shoreline=record.shoreline)
            labels_by_lake_id[lake.id] = record.label
            report.counts[Outcome.CREATED] += 1
        elif match.lake.id in labels_by_lake_id:
            report.skipped.append(Diagnostic(record.label, f"same lake as {labels_by_lake_id[match.lake.id]}"))
        else:
            labels_by_lake_id[match.lake.id] = record.label
            report.counts[await _update_lake(session, match, record, options)] += 1
    return report


async def _find_same_lake(session: AsyncSession, record: LakeRecord) -> LakeMatch | None:
    """Identify a lake by its water, since names repeat and files have no common identifier."""
    box = func.ST_MakeEnvelope(*record.shoreline.bounds, WGS84_SRID)
    lake_ids_in_box = select(LakeSubdivision.lake_id).where(func.ST_Intersects(LakeSubdivision.geometry, box))
    statement = select(Lake, LakeBoundary.geometry).join_from(Lake, LakeBoundary).where(Lake.id.in_(lake_ids_in_box))

    matches = []
    for lake, geometry in await session.execute(statement):
        shoreline = to_shape(geometry)
        shared_area = shoreline.intersection(record.shoreline).area
        smaller_area, larger_area = sorted((shoreline.area, record.shoreline.area))
        has_same_name = record.name != UNNAMED_LAKE_NAME and lake.normalized_name == normalize_name(record.name)
        if shared_area > MIN_SHARED_AREA_FRACTION * (smaller_area if has_same_name else larger_area):
            matches.append(LakeMatch(lake, shoreline, shared_area))
    return max(matches, key=lambda match: match.shared_area, default=None)


async def _update_lake(
    session: AsyncSession, match: LakeMatch, record: LakeRecord, options: LakeImportOptions
) -> Outcome:
    lake = match.lake
    has_new_shoreline = match.shoreline != record.shoreline
    if has_new_shoreline:
        await replace_shoreline(session, lake=lake, shoreline=record.shoreline)
    # The credit belongs to the shoreline, so it is kept only while the shoreline is.
    if has_new_shoreline or options.source is not None:
        lake.source = options.source
    if record.name != UNNAMED_LAKE_NAME:
        lake.name = record.name
    lake.region = options.region
    lake.time_zone = options.time_zone
    return Outcome.UPDATED if has_new_shoreline or session.is_modified(lake) else Outcome.UNCHANGED
