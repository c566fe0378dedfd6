"""The import commands. Each imports its implementation when it runs, so that no other command loads GDAL."""

from datetime import UTC, datetime
from functools import partial
from pathlib import Path
from typing import Annotated
from zoneinfo import available_timezones

import typer

from covewatch.hazards.types import HazardType
from covewatch.imports.errors import ImportFileError
from covewatch.imports.options import ReadOptions

app = typer.Typer()


def validate_text(parameter: typer.CallbackParam, text: str | None) -> str | None:
    if text is None:
        return None
    if not text.strip():
        raise ImportFileError(f"{parameter.opts[0]} must not be empty")
    return text.strip()


def validate_time_zone(time_zone: str) -> str:
    zones_by_folded_name = {zone.casefold(): zone for zone in available_timezones()}
    if time_zone.casefold() not in zones_by_folded_name:
        raise ImportFileError(f"--time-zone must be an IANA name such as America/Chicago, got {time_zone!r}")
    return zones_by_folded_name[time_zone.casefold()]


def parse_conditions(conditions: list[str] | None) -> list[tuple[str, str]]:
    pairs = []
    for condition in conditions or []:
        field_name, separator, value = condition.partition("=")
        if not separator:
            raise ImportFileError(f"--where must have the form FIELD=VALUE, got {condition!r}")
        pairs.append((field_name.strip(), value.strip()))
    return pairs


FileArgument = Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)]
WhereOption = Annotated[
    list[str] | None, typer.Option(metavar="FIELD=VALUE", help="Import only matching features. Repeatable.")
]
CrsOption = Annotated[str | None, typer.Option(help="Coordinate reference system of the file, as in EPSG:3071.")]
LatFieldOption = Annotated[str | None, typer.Option(metavar="FIELD", help="CSV column with the latitude or northing.")]
LngFieldOption = Annotated[str | None, typer.Option(metavar="FIELD", help="CSV column with the longitude or easting.")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Report the result without writing it.")]


@app.command("import-lakes")
def run_lake_import(
    path: FileArgument,
    region: Annotated[str, typer.Option(callback=validate_text, help="Shown with the name, as in Maine.")],
    time_zone: Annotated[str, typer.Option(metavar="ZONE", callback=validate_time_zone, help="IANA time zone name.")],
    name: Annotated[str | None, typer.Option(callback=validate_text, help="Merge the features into this lake.")] = None,
    name_field: Annotated[str | None, typer.Option(metavar="FIELD", help="Field with each lake's name.")] = None,
    source: Annotated[str | None, typer.Option(callback=validate_text, help="Credit for the shorelines.")] = None,
    where: WhereOption = None,
    crs: CrsOption = None,
    dry_run: DryRunOption = False,
) -> None:
    """Import shorelines from a Shapefile, GeoJSON, GeoPackage or KML file."""
    from covewatch.imports.lakes import LakeImportOptions, import_lakes
    from covewatch.imports.reader import read_features
    from covewatch.imports.runner import run_import

    if name is not None and name_field is not None:
        raise ImportFileError("Pass either --name or --name-field, not both")
    feature_set = read_features(path, ReadOptions(parse_conditions(where), crs))
    options = LakeImportOptions(region=region, time_zone=time_zone, name=name, name_field=name_field, source=source)
    run_import(partial(import_lakes, feature_set=feature_set, options=options), record_name="Lakes", dry_run=dry_run)


@app.command("import-hazards")
def run_hazard_import(
    path: FileArgument,
    source: Annotated[str, typer.Option(callback=validate_text, help="Credit shown with each hazard.")],
    hazard_type: Annotated[
        HazardType | None, typer.Option("--type", case_sensitive=False, help="Type of every hazard.")
    ] = None,
    type_field: Annotated[str | None, typer.Option(metavar="FIELD", help="Field with each hazard's type.")] = None,
    where: WhereOption = None,
    crs: CrsOption = None,
    lat_field: LatFieldOption = None,
    lng_field: LngFieldOption = None,
    dry_run: DryRunOption = False,
) -> None:
    """Import hazard points from a CSV, GPX, Shapefile, GeoJSON, GeoPackage or KML file."""
    from covewatch.imports.hazards import HazardImportOptions, import_hazards
    from covewatch.imports.reader import read_features
    from covewatch.imports.runner import run_import

    if hazard_type is not None and type_field is not None:
        raise ImportFileError("Pass either --type or --type-field, not both")
    feature_set = read_features(path, ReadOptions(parse_conditions(where), crs, lat_field, lng_field))
    options = HazardImportOptions(source=source, hazard_type=hazard_type, type_field=type_field)
    importer = partial(import_hazards, feature_set=feature_set, options=options, now=datetime.now(UTC))
    run_import(importer, record_name="Hazards", dry_run=dry_run)


@app.command("import-marinas")
def run_marina_import(
    path: FileArgument,
    name_field: Annotated[str | None, typer.Option(metavar="FIELD", help="Field with each marina's name.")] = None,
    where: WhereOption = None,
    crs: CrsOption = None,
    lat_field: LatFieldOption = None,
    lng_field: LngFieldOption = None,
    dry_run: DryRunOption = False,
) -> None:
    """Import marinas from a CSV, GPX, Shapefile, GeoJSON, GeoPackage or KML file."""
    from covewatch.imports.marinas import import_marinas
    from covewatch.imports.reader import read_features
    from covewatch.imports.runner import run_import

    feature_set = read_features(path, ReadOptions(parse_conditions(where), crs, lat_field, lng_field))
    importer = partial(import_marinas, feature_set=feature_set, name_field=name_field)
    run_import(importer, record_name="Marinas", dry_run=dry_run)
