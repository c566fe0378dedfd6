from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from covewatch.api.pagination import Page
from covewatch.api.schemas import ApiModel
from covewatch.flags.rules import ModerationDecision
from covewatch.hazards.schemas import Hazard
from covewatch.marinas.schemas import FuelReport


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
