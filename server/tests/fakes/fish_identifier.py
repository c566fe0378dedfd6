import asyncio
from collections.abc import Sequence
from enum import StrEnum

from covewatch.fish_ids.schemas import SpeciesCandidate
from covewatch.species.schemas import FishSpecies
from covewatch.upstream.client import ProviderError

CANDIDATES = (
    SpeciesCandidate(species="Largemouth bass", scientific_name="Micropterus nigricans", confidence=0.87),
    SpeciesCandidate(species="Spotted bass", scientific_name="Micropterus punctulatus", confidence=0.08),
    SpeciesCandidate(species="Smallmouth bass", scientific_name="Micropterus dolomieu", confidence=0.03),
    SpeciesCandidate(species="Guadalupe bass", scientific_name="Micropterus treculii", confidence=0.02),
)


class IdentifierFailureMode(StrEnum):
    NONE = "none"
    UNAVAILABLE = "unavailable"
    TIMEOUT = "timeout"
    NO_FISH = "no_fish"


class FakeFishIdentifier:
    def __init__(self) -> None:
        self.failure_mode = IdentifierFailureMode.NONE
        self.call_count = 0

    async def identify_fish(self, *, jpeg: bytes, known_species: Sequence[FishSpecies]) -> list[SpeciesCandidate]:
        self.call_count += 1
        match self.failure_mode:
            case IdentifierFailureMode.NONE:
                return list(CANDIDATES)
            case IdentifierFailureMode.UNAVAILABLE:
                raise ProviderError("HTTP status 503")
            case IdentifierFailureMode.TIMEOUT:
                return await asyncio.Future[list[SpeciesCandidate]]()
            case IdentifierFailureMode.NO_FISH:
                return []
