from datetime import datetime
from uuid import uuid4

import pytest

from covewatch.fish_ids.rules import get_quota_period, rank_candidates
from covewatch.fish_ids.schemas import SpeciesCandidate
from covewatch.species.schemas import FishSpecies

CATALOG = [
    FishSpecies(id=uuid4(), common_name="Largemouth bass", scientific_name="Micropterus nigricans"),
    FishSpecies(id=uuid4(), common_name="Florida bass", scientific_name="Micropterus salmoides"),
    FishSpecies(id=uuid4(), common_name="Muskellunge", scientific_name="Esox masquinongy"),
]


def build_candidate(species, scientific_name="", *, confidence=0.5):
    return SpeciesCandidate(species=species, scientific_name=scientific_name, confidence=confidence)


@pytest.mark.parametrize(
    ("time", "expected_end"),
    [
        ("2027-01-31T23:59Z", "2027-02-01T00:00Z"),
        ("2027-02-01T00:00Z", "2027-03-01T00:00Z"),
        ("2026-12-15T00:00Z", "2027-01-01T00:00Z"),
        ("2026-06-30T20:00-05:00", "2026-08-01T00:00Z"),
    ],
)
def test_quota_period_ends_with_the_utc_month(time, expected_end):
    assert get_quota_period(datetime.fromisoformat(time)).end == datetime.fromisoformat(expected_end)


@pytest.mark.parametrize(
    ("names", "expected_names"),
    [
        (("LARGEMOUTH BASS", "Micropterus salmoides"), ("Largemouth bass", "Micropterus nigricans")),
        (("Musky", "Esox masquinongy"), ("Muskellunge", "Esox masquinongy")),
        (("Tench", "Tinca tinca"), ("Tench", "Tinca tinca")),
    ],
)
def test_candidate_takes_the_names_of_the_catalog(names, expected_names):
    assert rank_candidates([build_candidate(*names)], CATALOG) == [build_candidate(*expected_names)]


def test_repeated_species_keeps_its_highest_confidence():
    candidates = [build_candidate("Tench", confidence=0.2), build_candidate("tench", confidence=0.7)]

    assert rank_candidates(candidates, CATALOG) == [candidates[1]]


def test_only_the_four_most_likely_candidates_remain():
    candidates = [build_candidate(name, confidence=index / 10) for index, name in enumerate("ABCDE")]

    assert [candidate.species for candidate in rank_candidates(candidates, CATALOG)] == ["E", "D", "C", "B"]
