from datetime import timedelta

import pytest

from covewatch.flags.rules import ModerationDecision, ModerationState, apply_decision, apply_flag
from tests.fakes.clock import START_TIME

NOW = START_TIME + timedelta(hours=1)

UNFLAGGED = ModerationState()
FLAGGED_TWICE = ModerationState(flag_count=2, flagged_at=START_TIME)
AUTO_HIDDEN = ModerationState(flag_count=3, flagged_at=START_TIME, hidden_at=START_TIME, is_auto_hidden=True)
HIDDEN_BY_MODERATOR = ModerationState(hidden_at=START_TIME)


@pytest.mark.parametrize(
    ("state", "expected_state"),
    [
        (UNFLAGGED, ModerationState(flag_count=1, flagged_at=NOW)),
        (FLAGGED_TWICE, ModerationState(flag_count=3, flagged_at=START_TIME, hidden_at=NOW, is_auto_hidden=True)),
        (AUTO_HIDDEN, ModerationState(flag_count=4, flagged_at=START_TIME, hidden_at=START_TIME, is_auto_hidden=True)),
        (HIDDEN_BY_MODERATOR, HIDDEN_BY_MODERATOR),
    ],
)
def test_flag_counts_toward_an_auto_hide_unless_a_moderator_hid_the_item(state, expected_state):
    assert apply_flag(state, NOW) == expected_state


@pytest.mark.parametrize(
    ("state", "decision", "expected_state"),
    [
        (FLAGGED_TWICE, ModerationDecision.HIDE, ModerationState(hidden_at=NOW)),
        (FLAGGED_TWICE, ModerationDecision.RESTORE, UNFLAGGED),
        (FLAGGED_TWICE, ModerationDecision.DISMISS, UNFLAGGED),
        (AUTO_HIDDEN, ModerationDecision.HIDE, HIDDEN_BY_MODERATOR),
        (AUTO_HIDDEN, ModerationDecision.RESTORE, UNFLAGGED),
        (AUTO_HIDDEN, ModerationDecision.DISMISS, UNFLAGGED),
        (HIDDEN_BY_MODERATOR, ModerationDecision.HIDE, HIDDEN_BY_MODERATOR),
        (HIDDEN_BY_MODERATOR, ModerationDecision.RESTORE, UNFLAGGED),
        (HIDDEN_BY_MODERATOR, ModerationDecision.DISMISS, HIDDEN_BY_MODERATOR),
    ],
)
def test_decision_resolves_the_flags_and_sets_the_visibility(state, decision, expected_state):
    assert apply_decision(state, decision, NOW) == expected_state
