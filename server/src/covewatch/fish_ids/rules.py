from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from covewatch.fish_ids.schemas import SpeciesCandidate
from covewatch.species.schemas import FishSpecies
from covewatch.times import TimeRange

FREE_MONTHLY_LIMIT = 3
PRO_MONTHLY_LIMIT = 50
MAX_NO_FISH_COUNT = 20
NO_FISH_LIMIT_WINDOW = timedelta(hours=24)
# The best match and three alternatives.
MAX_CANDIDATE_COUNT = 4


def get_quota_period(now: datetime) -> TimeRange:
    start = now.astimezone(UTC).replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    return TimeRange(start, (start + timedelta(days=31)).replace(day=1))


def rank_candidates(candidates: Sequence[SpeciesCandidate], catalog: Sequence[FishSpecies]) -> list[SpeciesCandidate]:
    """Return the most likely distinct species, with the names of `catalog`, so that a log groups them together."""
    species_by_name = {
        name.casefold(): species for species in catalog for name in (species.common_name, species.scientific_name)
    }
    candidates_by_name: dict[str, SpeciesCandidate] = {}
    for candidate in sorted(candidates, key=lambda candidate: -candidate.confidence):
        # The common name is tried first: largemouth bass's former scientific name now belongs to Florida bass.
        species = species_by_name.get(candidate.species.casefold())
        species = species or species_by_name.get(candidate.scientific_name.casefold())
        names = {"species": species.common_name, "scientific_name": species.scientific_name} if species else {}
        renamed_candidate = candidate.model_copy(update=names)
        candidates_by_name.setdefault(renamed_candidate.species.casefold(), renamed_candidate)
    return list(candidates_by_name.values())[:MAX_CANDIDATE_COUNT]
