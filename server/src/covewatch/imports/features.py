"""What every reader returns, whatever the file format."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from shapely.geometry.base import BaseGeometry

from covewatch.imports.fields import find_fields
from covewatch.imports.report import Diagnostic


@dataclass(frozen=True, slots=True)
class Feature:
    # Identifies the feature in messages: "line 7", "feature 12".
    label: str
    geometry: BaseGeometry
    # Trimmed text by field name. Empty values are absent.
    attributes: dict[str, str]
    # Why `geometry` is unusable.
    error: str | None = None


@dataclass(frozen=True)
class FeatureSet:
    field_names: list[str]
    features: list[Feature]
    crs: str | None
    skipped: list[Diagnostic] = field(default_factory=list)
    warnings: list[Diagnostic] = field(default_factory=list)

    def list_values(self, field_name: str) -> list[str]:
        return [feature.attributes[field_name] for feature in self.features if field_name in feature.attributes]

    def find_populated_field(self, candidates: Sequence[str]) -> str | None:
        """Return the first of `candidates` that has a value in some feature."""
        return next((name for name in find_fields(self.field_names, candidates) if self.list_values(name)), None)


def build_attributes(field_names: Sequence[str], values: Sequence[str]) -> dict[str, str]:
    """Collapse whitespace, remove NUL characters, which PostgreSQL cannot store, and omit empty values."""
    cleaned_values = (" ".join(value.replace("\0", "").split()) for value in values)
    return {field_name: value for field_name, value in zip(field_names, cleaned_values, strict=False) if value}
