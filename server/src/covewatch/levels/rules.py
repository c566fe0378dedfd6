from collections.abc import Iterable
from datetime import timedelta

MAX_CURRENT_READING_AGE = timedelta(hours=48)
HISTORY_PERIOD = timedelta(days=30)
MAX_HAZARD_READING_INTERVAL = timedelta(hours=24)
# A moderator enters a reading's age in hours, so a correction never has the exact time of the original.
MANUAL_CORRECTION_INTERVAL = timedelta(minutes=30)
# Below the Dead Sea and above the highest lakes. The range excludes the no-data marker -999999.
MIN_LEVEL_FT = -1500
MAX_LEVEL_FT = 21_000
LEVEL_DECIMAL_PLACES = 2

LABELS_BY_QUALIFIER = {"ICE": "Affected by ice", "ESTIMATED": "Estimated"}


def list_qualifier_labels(qualifiers: Iterable[str]) -> list[str]:
    return [LABELS_BY_QUALIFIER[qualifier] for qualifier in qualifiers if qualifier in LABELS_BY_QUALIFIER]


def calculate_difference_ft(level_ft: float, normal_pool_ft: float | None) -> float | None:
    return None if normal_pool_ft is None else round(level_ft - normal_pool_ft, LEVEL_DECIMAL_PLACES)
