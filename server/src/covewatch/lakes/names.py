"""Normalized forms of lake names. Stored names and search queries pass through the same functions."""

import re
import unicodedata

# Changing this set requires a migration that recomputes lakes.distinctive_name.
GENERIC_WORDS = frozenset({"flowage", "lac", "lago", "lake", "lakes", "of", "pond", "reservoir", "the"})

APOSTROPHES = "'\N{RIGHT SINGLE QUOTATION MARK}\N{MODIFIER LETTER TURNED COMMA}"


def normalize_name(name: str) -> str:
    """Return the words of `name` in lower case, without accents or punctuation."""
    characters = unicodedata.normalize("NFKD", name).casefold()
    unaccented = "".join(
        character for character in characters if not unicodedata.combining(character) and character not in APOSTROPHES
    )
    return " ".join(re.findall(r"[^\W_]+", unaccented))


def remove_generic_words(normalized_name: str) -> str:
    return " ".join(word for word in normalized_name.split() if word not in GENERIC_WORDS)


def is_generic_word_prefix(word: str) -> bool:
    return any(generic_word.startswith(word) for generic_word in GENERIC_WORDS)
