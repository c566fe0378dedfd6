"""How flags and moderators' decisions hide and restore an item of any kind."""

from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum

AUTO_HIDE_FLAG_COUNT = 3


class ModerationDecision(StrEnum):
    HIDE = "hide"
    RESTORE = "restore"
    DISMISS = "dismiss"


@dataclass(frozen=True)
class ModerationState:
    """`flag_count` and `flagged_at` cover only the flags since the last decision."""

    flag_count: int = 0
    flagged_at: datetime | None = None
    hidden_at: datetime | None = None
    is_auto_hidden: bool = False

    @property
    def is_hidden_by_moderator(self) -> bool:
        return self.hidden_at is not None and not self.is_auto_hidden


def apply_flag(state: ModerationState, now: datetime) -> ModerationState:
    if state.is_hidden_by_moderator:
        return state
    flagged_state = replace(state, flag_count=state.flag_count + 1, flagged_at=state.flagged_at or now)
    if flagged_state.flag_count < AUTO_HIDE_FLAG_COUNT:
        return flagged_state
    return replace(flagged_state, hidden_at=state.hidden_at or now, is_auto_hidden=True)


def apply_decision(state: ModerationState, decision: ModerationDecision, now: datetime) -> ModerationState:
    """Every decision resolves the open flags, which removes the item from the queue."""
    match decision:
        case ModerationDecision.HIDE:
            return ModerationState(hidden_at=state.hidden_at or now)
        case ModerationDecision.RESTORE:
            return ModerationState()
        case ModerationDecision.DISMISS:
            return ModerationState(hidden_at=state.hidden_at if state.is_hidden_by_moderator else None)
