"""The operator's choices. The command loads this module at start-up, so it must not import GDAL or scipy."""

from dataclasses import dataclass
from enum import StrEnum

from covewatch.imports.errors import ImportFileError

# From below the Dead Sea to above the highest lake.
MIN_REFERENCE_LEVEL_FT = -1_500
MAX_REFERENCE_LEVEL_FT = 22_000


class DepthUnit(StrEnum):
    FEET = "ft"
    METERS = "m"


@dataclass(frozen=True)
class ChartOptions:
    unit: DepthUnit
    source: str
    depth_field: str | None = None
    reference_level_ft: float | None = None
    has_elevations: bool = False

    def __post_init__(self) -> None:
        if not MIN_REFERENCE_LEVEL_FT <= (self.reference_level_ft or 0) <= MAX_REFERENCE_LEVEL_FT:
            raise ImportFileError(
                f"--reference-level-ft must be from {MIN_REFERENCE_LEVEL_FT} to {MAX_REFERENCE_LEVEL_FT}, "
                f"got {self.reference_level_ft}"
            )
        if self.has_elevations and self.reference_level_ft is None:
            raise ImportFileError("--elevations requires --reference-level-ft, in the same vertical datum")
