from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from covewatch.hazards.schemas import Hazard
from covewatch.marinas.schemas import FuelReport
from covewatch.moderation.rules import ModerationDecision
from covewatch.pagination import Page
from covewatch.schemas import ApiModel


class ModerationDecisionCreate(ApiModel):
    decision: ModerationDecision


class BaseModerationItem(ApiModel):
    lake_name: str
    author_name: str | None
    is_auto_hidden: bool
    flagged_at: datetime | None


class HazardModerationItem(BaseModerationItem):
    kind: Literal["hazard"]
    hazard: Hazard


class FuelReportModerationItem(BaseModerationItem):
    kind: Literal["fuel_report"]
    fuel_report: FuelReport
    marina_name: str


ModerationItem = Annotated[HazardModerationItem | FuelReportModerationItem, Field(discriminator="kind")]


class ModerationItemPage(Page[ModerationItem]):
    pass
