from collections.abc import Callable, Iterable
from itertools import groupby
from typing import TypeVar

ItemT = TypeVar("ItemT")


def find_runs(items: Iterable[ItemT], predicate: Callable[[ItemT], bool]) -> list[list[ItemT]]:
    """Return each maximal run of consecutive `items` that satisfy `predicate`."""
    return [list(run) for is_match, run in groupby(items, predicate) if is_match]
