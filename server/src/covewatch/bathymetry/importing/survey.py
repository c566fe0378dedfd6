"""What the survey readers return, whatever the file format."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from pyproj import CRS
from shapely import LineString
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.grid import BoolArray, FloatArray, IndexArray
from covewatch.imports.report import Diagnostic


@dataclass(frozen=True, kw_only=True)
class BaseSurvey:
    # As in the file: in its unit and with its sign.
    values: FloatArray
    # Names the values in messages: "field 'z'", "band 1".
    value_name: str
    # Identifies each value in messages. Empty for a raster, whose cells are not reported one by one.
    labels: Sequence[str] = ()
    skipped: list[Diagnostic] = field(default_factory=list)
    warnings: list[Diagnostic] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class PointSurvey(BaseSurvey):
    """Soundings."""

    # One row of [lng, lat] for each value.
    coordinates: FloatArray


@dataclass(frozen=True, kw_only=True)
class RasterSurvey(PointSurvey):
    """The cells of a raster, as soundings. They are grouped in square bins, of one cell unless the raster is large."""

    # Rows and columns of bins.
    has_data: BoolArray
    # The flat index in `has_data` of each value.
    bin_indexes: IndexArray
    # Maps a bin's [column, row, 1] to [x, y, 1] in `crs`.
    bin_transform: FloatArray
    crs: CRS


@dataclass(frozen=True)
class ContourPolygon:
    # In WGS 84.
    geometry: BaseGeometry
    # Of its rings, in the survey's `lines` and `values`. Empty if the polygon has no readable value.
    line_indexes: range


@dataclass(frozen=True, kw_only=True)
class ContourSurvey(BaseSurvey):
    """Contour lines, or the rings of contour polygons."""

    # One line in WGS 84 for each value. A spot sounding among contours is a line of zero length.
    lines: Sequence[LineString]
    polygons: Sequence[ContourPolygon] = ()
    # The lines are the edges of polygons that adjoin without overlapping, so each edge occurs with two values.
    has_adjoining_bands: bool = False


Survey = PointSurvey | ContourSurvey
