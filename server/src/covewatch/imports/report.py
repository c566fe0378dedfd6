"""The outcome and the progress of an import."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from enum import StrEnum

# Receives the completed count and the total count.
ProgressCallback = Callable[[int, int], None]


class Outcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"


@dataclass(frozen=True)
class Diagnostic:
    label: str
    reason: str

    def __str__(self) -> str:
        return f"{self.label}: {self.reason}"


@dataclass
class ImportReport:
    skipped: list[Diagnostic]
    warnings: list[Diagnostic]
    counts: Counter[Outcome] = field(default_factory=Counter)

    def format_counts(self) -> str:
        return ", ".join(
            [*(f"{self.counts[outcome]} {outcome}" for outcome in Outcome), f"{len(self.skipped)} skipped"]
        )

    def format_lines(self, record_name: str) -> list[str]:
        return [
            *(f"Skipped {diagnostic}" for diagnostic in self.skipped),
            *(f"Warning for {diagnostic}" for diagnostic in self.warnings),
            f"{record_name}: {self.format_counts()}.",
        ]


def ignore_progress(_completed_count: int, _total_count: int) -> None:
    """The default `ProgressCallback`."""
