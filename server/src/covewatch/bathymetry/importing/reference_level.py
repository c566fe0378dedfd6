"""Checks `--reference-level-ft` against the lake's own levels. The app adds their difference to every depth."""

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.imports.errors import ImportFileError
from covewatch.imports.report import Diagnostic
from covewatch.imports.values import FEET_BY_UNIT
from covewatch.lakes.models import Lake
from covewatch.levels.queries import find_latest_reading

MAX_LEVEL_DIFFERENCE_FT = 10


async def check_reference_level(session: AsyncSession, *, lake: Lake, reference_level_ft: float) -> list[Diagnostic]:
    """Return warnings. A distant level is not an error, since a reservoir can be surveyed far below its normal pool."""
    label = f"--reference-level-ft {reference_level_ft:g}"
    if lake.normal_pool_ft is not None:
        level_name, level_ft = "normal pool", lake.normal_pool_ft
    elif reading := await find_latest_reading(session, lake=lake):
        level_name, level_ft = "latest level", reading.level_ft
    else:
        return [Diagnostic(label, "not checked, since the lake has no normal pool or level")]

    difference_ft = abs(reference_level_ft - level_ft)
    if difference_ft <= MAX_LEVEL_DIFFERENCE_FT:
        return []
    if abs(reference_level_ft * FEET_BY_UNIT["m"] - level_ft) <= MAX_LEVEL_DIFFERENCE_FT:
        raise ImportFileError(f"{label} looks like meters: the lake's {level_name} is {level_ft:g} ft; pass it in feet")
    return [Diagnostic(label, f"{difference_ft:g} ft from the lake's {level_name} of {level_ft:g} ft; check its datum")]
