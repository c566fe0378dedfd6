from datetime import datetime
from typing import Literal

from covewatch.hazards.schemas import Hazard
from covewatch.moderation.rules import ModerationDecision
from covewatch.pagination import Page
from covewatch.schemas import ApiModel


class ModerationDecisionCreate(ApiModel):
    decision: ModerationDecision


class HazardModerationItem(ApiModel):
    kind: Literal["hazard"]
    hazard: Hazard
    lake_name: str
    author_name: str | None
    is_auto_hidden: bool
    flagged_at: datetime | None


class ModerationItemPage(Page[HazardModerationItem]):
    pass
