"""Stores imported lakes. A lake that exists already is updated, so that it keeps its id and its hazards."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import compress

import shapely
from geoalchemy2.shape import to_shape
from shapely import MultiPolygon
from shapely.geometry.base import BaseGeometry
from sqlalchemy import ARRAY, Double, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.imports.features import FeatureSet
from covewatch.imports.lake_records import UNNAMED_LAKE_NAME, LakeRecord, build_lake_records
from covewatch.imports.locking import acquire_import_lock
from covewatch.imports.report import Diagnostic, ImportReport, Outcome, ProgressCallback, ignore_progress
from covewatch.lakes.models import WGS84_SRID, Lake, LakeBoundary, LakeSubdivision
from covewatch.lakes.names import normalize_name
from covewatch.lakes.shorelines import store_shorelines

MIN_SHARED_AREA_FRACTION = 0.5
BATCH_SIZE = 200


@dataclass(frozen=True)
class LakeImportOptions:
    region: str
    time_zone: str
    name: str | None = None
    name_field: str | None = None
    source: str | None = None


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

    labels_by_lake: dict[Lake, str] = {}
    for start_index in range(0, len(records), BATCH_SIZE):
        on_progress(start_index, len(records))
        await _import_batch(session, records[start_index : start_index + BATCH_SIZE], options, labels_by_lake, report)
    return report


async def _import_batch(
    session: AsyncSession,
    records: Sequence[LakeRecord],
    options: LakeImportOptions,
    labels_by_lake: dict[Lake, str],
    report: ImportReport,
) -> None:
    """`labels_by_lake` has the lakes of the earlier records, and gains those of `records`."""
    shorelines_by_lake = await _load_nearby_shorelines(session, records)
    new_shorelines_by_lake: dict[Lake, MultiPolygon] = {}
    for record in records:
        same_lake = _find_same_lake(record, shorelines_by_lake)
        lake = same_lake or Lake(name=record.name)
        if lake in labels_by_lake:
            report.skipped.append(Diagnostic(record.label, f"same lake as {labels_by_lake[lake]}"))
            continue
        labels_by_lake[lake] = record.label

        has_new_shoreline = shorelines_by_lake.get(lake) != record.shoreline
        if has_new_shoreline:
            shorelines_by_lake[lake] = new_shorelines_by_lake[lake] = record.shoreline
        _apply_record(lake, record, options, has_new_shoreline=has_new_shoreline)
        if same_lake is None:
            report.counts[Outcome.CREATED] += 1
        else:
            report.counts[Outcome.UPDATED if has_new_shoreline or session.is_modified(lake) else Outcome.UNCHANGED] += 1
    await store_shorelines(session, shorelines_by_lake=new_shorelines_by_lake)


async def _load_nearby_shorelines(session: AsyncSession, records: Sequence[LakeRecord]) -> dict[Lake, BaseGeometry]:
    """Return the stored lakes with water in the bounding box of one of `records`."""
    bounds_columns = shapely.bounds([record.shoreline for record in records]).T.tolist()
    bounds = (
        func.unnest(*(literal(values, ARRAY(Double)) for values in bounds_columns))
        .table_valued("west", "south", "east", "north")
        .render_derived()
    )
    is_in_box = func.ST_Intersects(LakeSubdivision.geometry, func.ST_MakeEnvelope(*bounds.c, WGS84_SRID))
    lake_ids = select(LakeSubdivision.lake_id).join(bounds, is_in_box)
    statement = select(Lake, LakeBoundary.geometry).join_from(Lake, LakeBoundary).where(Lake.id.in_(lake_ids))
    return {lake: to_shape(geometry) for lake, geometry in await session.execute(statement)}


def _find_same_lake(record: LakeRecord, shorelines_by_lake: Mapping[Lake, BaseGeometry]) -> Lake | None:
    """Identify a lake by its water, since names repeat and files have no common identifier."""
    is_intersecting = shapely.intersects(list(shorelines_by_lake.values()), record.shoreline)
    shared_areas_by_lake = {}
    for lake, shoreline in compress(shorelines_by_lake.items(), is_intersecting):
        shared_area = shoreline.area if shoreline == record.shoreline else shoreline.intersection(record.shoreline).area
        smaller_area, larger_area = sorted((shoreline.area, record.shoreline.area))
        has_same_name = record.name != UNNAMED_LAKE_NAME and lake.normalized_name == normalize_name(record.name)
        if shared_area > MIN_SHARED_AREA_FRACTION * (smaller_area if has_same_name else larger_area):
            shared_areas_by_lake[lake] = shared_area
    return max(shared_areas_by_lake, key=lambda lake: shared_areas_by_lake[lake], default=None)


def _apply_record(lake: Lake, record: LakeRecord, options: LakeImportOptions, *, has_new_shoreline: bool) -> None:
    # The credit belongs to the shoreline, so it is kept only while the shoreline is.
    if has_new_shoreline or options.source is not None:
        lake.source = options.source
    if record.name != UNNAMED_LAKE_NAME:
        lake.name = record.name
    lake.region = options.region
    lake.time_zone = options.time_zone
