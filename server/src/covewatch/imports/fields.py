"""Field lookup that ignores letter case, spacing and punctuation: `Depth (ft)` matches `depth_ft`."""

from collections.abc import Iterable, Sequence

from covewatch.imports.errors import ImportFileError


def normalize_field_name(field_name: str) -> str:
    return "".join(character for character in field_name.casefold() if character.isalnum())


def find_fields(field_names: Sequence[str], candidates: Iterable[str]) -> list[str]:
    """Return the `field_names` that match one of `candidates`, in the order of `candidates`."""
    return [
        field_name
        for candidate in candidates
        for field_name in field_names
        if normalize_field_name(field_name) == normalize_field_name(candidate)
    ]


def require_field(field_names: Sequence[str], requested_name: str, *, flag: str) -> str:
    """Return the field that the command-line option `flag` names."""
    if requested_name in field_names:
        return requested_name
    if matches := find_fields(field_names, [requested_name]):
        return matches[0]
    raise ImportFileError(f"Unknown field {requested_name!r}; pass {flag} with one of: {format_fields(field_names)}")


def format_fields(field_names: Sequence[str]) -> str:
    return ", ".join(field_names) or "(the file has no fields)"
