"""Stores a survey as a lake's depth chart, in place of the previous one."""

from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from geoalchemy2.shape import from_shape, to_shape
from shapely import MultiPolygon
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.bathymetry.blocks import encode_block
from covewatch.bathymetry.importing.depth_model import DepthModel, build_depth_model
from covewatch.bathymetry.importing.options import ChartOptions
from covewatch.bathymetry.importing.reference_level import check_reference_level
from covewatch.bathymetry.importing.survey import Survey
from covewatch.bathymetry.importing.survey_reader import read_survey
from covewatch.bathymetry.models import DepthChart, DepthChartContour
from covewatch.bathymetry.pack_tiles import estimate_pack_tiles_size_bytes
from covewatch.bathymetry.water_tiles import ChartWater
from covewatch.imports.errors import ImportFileError
from covewatch.imports.locking import acquire_import_lock
from covewatch.imports.options import ReadOptions
from covewatch.imports.report import Diagnostic, ImportReport, Outcome, ProgressCallback, ignore_progress
from covewatch.lakes.geometry import extract_polygons
from covewatch.lakes.models import WGS84_SRID, Lake, LakeBoundary
from covewatch.lakes.names import normalize_name
from covewatch.lakes.service import list_lakes

SUGGESTED_LAKE_COUNT = 3


@dataclass
class ChartImportReport(ImportReport):
    summary: str = ""

    def format_counts(self) -> str:
        return f"{self.summary}, {len(self.skipped)} skipped"


async def import_bathymetry(
    session: AsyncSession,
    *,
    path: Path,
    lake_name_or_id: str,
    read_options: ReadOptions,
    options: ChartOptions,
    now: datetime,
    on_progress: ProgressCallback = ignore_progress,
) -> ImportReport:
    lake = await _find_lake(session, lake_name_or_id)
    survey = read_survey(path, read_options, options, await load_shoreline(session, lake_id=lake.id))
    return await import_survey(session, lake=lake, survey=survey, options=options, now=now, on_progress=on_progress)


async def import_survey(
    session: AsyncSession,
    *,
    lake: Lake,
    survey: Survey,
    options: ChartOptions,
    now: datetime,
    on_progress: ProgressCallback = ignore_progress,
) -> ImportReport:
    report = ChartImportReport(skipped=list(survey.skipped), warnings=list(survey.warnings))
    if options.reference_level_ft is not None:
        report.warnings += await check_reference_level(
            session, lake=lake, reference_level_ft=options.reference_level_ft
        )
    await acquire_import_lock(session)
    shoreline = await load_shoreline(session, lake_id=lake.id)
    model = build_depth_model(survey, shoreline, options=options, report=report, on_progress=on_progress)
    chart = await _replace_chart(session, lake.id, model, options, now)

    report.counts[Outcome.CREATED if chart.version == 1 else Outcome.UPDATED] += 1
    report.summary = (
        f"version {chart.version} of {lake.name} from {survey.value_name}, {chart.max_depth_ft:g} ft at its deepest, "
        f"{chart.surveyed_fraction:.1%} surveyed"
    )
    if not chart.is_published:
        report.warnings.append(Diagnostic(lake.name, "the chart stays withdrawn until a moderator republishes it"))
    if not lake.supported:
        report.warnings.append(Diagnostic(lake.name, "the chart is hidden until a moderator marks the lake supported"))
    return report


async def load_shoreline(session: AsyncSession, *, lake_id: UUID) -> MultiPolygon:
    geometry = (await session.scalars(select(LakeBoundary.geometry).filter_by(lake_id=lake_id))).one()
    return MultiPolygon(extract_polygons(to_shape(geometry)))


async def _find_lake(session: AsyncSession, name_or_id: str) -> Lake:
    try:
        condition = Lake.id == UUID(name_or_id)
    except ValueError:
        condition = Lake.normalized_name == normalize_name(name_or_id)
    lakes = (await session.scalars(select(Lake).where(condition).order_by(Lake.area_acres.desc()))).all()
    if len(lakes) == 1:
        return lakes[0]
    if lakes:
        choices = "; ".join(f"{lake.id} ({lake.region}, {lake.area_acres:,.0f} acres)" for lake in lakes)
        raise ImportFileError(f"{len(lakes)} lakes are named {name_or_id!r}; pass --lake with one of: {choices}")
    similar_lakes = (await list_lakes(session, query=name_or_id, page_size=SUGGESTED_LAKE_COUNT)).items
    names = ", ".join(lake.name for lake in similar_lakes)
    advice = f"similar names: {names}" if names else "run import-lakes first"
    raise ImportFileError(f"No lake matches --lake {name_or_id!r}; {advice}")


async def _replace_chart(
    session: AsyncSession, lake_id: UUID, model: DepthModel, options: ChartOptions, now: datetime
) -> DepthChart:
    deletion = delete(DepthChart).filter_by(lake_id=lake_id).returning(DepthChart.version, DepthChart.is_published)
    previous_version, is_published = (await session.execute(deletion)).one_or_none() or (0, True)
    chart_id = uuid4()
    block_rows = [encode_block(block, chart_id=chart_id) for block in model.blocks]
    chart = DepthChart(
        id=chart_id,
        lake_id=lake_id,
        version=previous_version + 1,
        is_published=is_published,
        source=options.source,
        reference_level_ft=options.reference_level_ft,
        max_depth_ft=model.max_depth_ft,
        surveyed_fraction=model.surveyed_fraction,
        model_zoom=model.zoom,
        pack_tiles_size_bytes=estimate_pack_tiles_size_bytes(ChartWater(model.zoom, block_rows)),
        imported_at=now,
    )
    session.add(chart)
    await session.flush()
    session.add_all(block_rows)
    session.add_all(
        DepthChartContour(chart_id=chart.id, depth_ft=depth_ft, geometry=from_shape(lines, WGS84_SRID, extended=True))
        for depth_ft, lines in model.contours_by_depth_ft.items()
    )
    await session.flush()
    return chart
