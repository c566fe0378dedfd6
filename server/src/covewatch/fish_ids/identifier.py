from collections.abc import Sequence
from typing import Protocol

from covewatch.fish_ids.schemas import SpeciesCandidate
from covewatch.species.schemas import FishSpecies


class FishIdentifier(Protocol):
    async def identify_fish(self, *, jpeg: bytes, known_species: Sequence[FishSpecies]) -> list[SpeciesCandidate]:
        """Return an empty list if the photo shows no fish. Raise `ProviderError` if there is no usable answer."""
