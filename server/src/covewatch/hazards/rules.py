from covewatch.accounts.models import User, UserRole
from covewatch.hazards.models import Hazard
from covewatch.hazards.types import HazardType

MAX_NOTE_LENGTH = 280
MIN_DEPTH_FT = -30
MAX_DEPTH_FT = 200
MIN_GONE_VOTE_COUNT = 3
# The app's duplicate radius. A hazard that moves farther is no longer the one that users voted on.
MAX_SAME_POSITION_DISTANCE_METERS = 25

LABELS_BY_HAZARD_TYPE = {
    HazardType.STUMP: "Stump",
    HazardType.ROCK: "Rock",
    HazardType.SHALLOW: "Shallow area",
    HazardType.DEBRIS: "Debris",
    HazardType.OTHER: "Hazard",
}


def has_gone_majority(*, gone_count: int, confirm_count: int) -> bool:
    return gone_count >= MIN_GONE_VOTE_COUNT and gone_count > confirm_count


def can_view_hazard(hazard: Hazard, viewer: User | None) -> bool:
    if hazard.hidden_at is None:
        return True
    return viewer is not None and (viewer.id == hazard.author_id or viewer.role is UserRole.MODERATOR)
