"""Translates a search query into a SQL condition and a ranking."""

from dataclasses import dataclass
from difflib import get_close_matches

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, case, false, func, or_

from covewatch.lakes.models import Lake
from covewatch.lakes.names import GENERIC_WORDS, is_generic_word_prefix, normalize_name, remove_generic_words

MIN_FUZZY_QUERY_LENGTH = 4
# A lone "lak" is an incomplete "lake", whereas a lone "la" is more likely the start of a name.
MIN_GENERIC_PREFIX_LENGTH = 3
MIN_GENERIC_WORD_SIMILARITY = 0.8

# A fuzzy match scores its trigram similarity, which is at most 1.
FULL_NAME_SCORE = 5
DISTINCTIVE_NAME_SCORE = 4
NAME_PREFIX_SCORE = 3
WORD_PREFIX_SCORE = 2


@dataclass(frozen=True)
class NameMatch:
    condition: ColumnElement[bool]
    # Higher is better. None if all matches are equally good.
    score: ColumnElement[float] | None = None
    # Selects further names, which score below every match of `condition`.
    fuzzy_condition: ColumnElement[bool] | None = None


def build_name_match(query: str) -> NameMatch:
    # Normalization leaves only letters, digits and spaces, so no LIKE wildcard reaches a pattern.
    normalized_query = normalize_name(query)
    if not normalized_query:
        return NameMatch(false())

    distinctive_query = remove_generic_words(normalized_query)
    if not _has_distinctive_word(distinctive_query):
        return NameMatch(_match_word_prefixes(Lake.normalized_name, normalized_query))

    name = Lake.distinctive_name
    required_words = _remove_inexact_generic_word(distinctive_query)
    matches_word_prefixes = _match_word_prefixes(name, required_words)
    score = case(
        (Lake.normalized_name == normalized_query, FULL_NAME_SCORE),
        (name == distinctive_query, DISTINCTIVE_NAME_SCORE),
        (or_(name.like(f"{distinctive_query}%"), name == required_words), NAME_PREFIX_SCORE),
        (matches_word_prefixes, WORD_PREFIX_SCORE),
        else_=func.similarity(name, required_words, type_=Double),
    )
    if len(required_words) < MIN_FUZZY_QUERY_LENGTH:
        return NameMatch(matches_word_prefixes, score)
    # pg_trgm operators: % compares the query with the whole name, and %> with its most similar substring.
    is_similar = or_(name.bool_op("%")(required_words), name.bool_op("%>")(required_words))
    return NameMatch(matches_word_prefixes, score, fuzzy_condition=is_similar)


def _has_distinctive_word(distinctive_query: str) -> bool:
    if len(distinctive_query) >= MIN_GENERIC_PREFIX_LENGTH:
        return not is_generic_word_prefix(distinctive_query)
    return distinctive_query != ""


def _remove_inexact_generic_word(distinctive_query: str) -> str:
    """Reduce "heron res" and "heron resevoir" to "heron"."""
    leading_words, _, last_word = distinctive_query.rpartition(" ")
    is_misspelled = bool(get_close_matches(last_word, GENERIC_WORDS, cutoff=MIN_GENERIC_WORD_SIMILARITY))
    if leading_words and (is_misspelled or is_generic_word_prefix(last_word)):
        return leading_words
    return distinctive_query


def _match_word_prefixes(name: SQLColumnExpression[str], words: str) -> ColumnElement[bool]:
    return and_(*(or_(name.like(f"{word}%"), name.like(f"% {word}%")) for word in words.split()))
