"""The command imports its implementation when it runs, so that no other command loads GDAL or scipy."""

from datetime import UTC, datetime
from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from covewatch.bathymetry.importing.options import ChartOptions, DepthUnit
from covewatch.imports.commands import (
    CrsOption,
    DryRunOption,
    LatFieldOption,
    LngFieldOption,
    WhereOption,
    parse_conditions,
    validate_text,
)
from covewatch.imports.options import ReadOptions

app = typer.Typer()


@app.command("import-bathymetry")
def run_bathymetry_import(
    # An Arc/Info grid is a directory.
    path: Annotated[Path, typer.Argument(metavar="FILE", exists=True)],
    lake: Annotated[str, typer.Option(metavar="NAME_OR_ID", callback=validate_text, help="An imported lake.")],
    unit: Annotated[DepthUnit, typer.Option(case_sensitive=False, help="Unit of the file's depths.")],
    source: Annotated[str, typer.Option(callback=validate_text, help="Credit shown with the chart.")],
    depth_field: Annotated[str | None, typer.Option(metavar="FIELD", help="Field or raster band with depths.")] = None,
    reference_level_ft: Annotated[float | None, typer.Option(help="Lake level at which the depths apply.")] = None,
    has_elevations: Annotated[
        bool, typer.Option("--elevations", help="Subtract the values, as bed elevations, from --reference-level-ft.")
    ] = False,
    where: WhereOption = None,
    crs: CrsOption = None,
    lat_field: LatFieldOption = None,
    lng_field: LngFieldOption = None,
    dry_run: DryRunOption = False,
) -> None:
    """Build a lake's depth chart from contour polygons, contour lines, soundings or a raster."""
    from covewatch.bathymetry.importing.importer import import_bathymetry
    from covewatch.imports.runner import run_import

    importer = partial(
        import_bathymetry,
        path=path,
        lake_name_or_id=lake,
        read_options=ReadOptions(parse_conditions(where), crs, lat_field, lng_field),
        options=ChartOptions(unit, source, depth_field, reference_level_ft, has_elevations),
        now=datetime.now(UTC),
    )
    run_import(importer, record_name="Depth chart", dry_run=dry_run)
