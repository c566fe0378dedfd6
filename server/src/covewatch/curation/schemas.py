from uuid import UUID

from pydantic.json_schema import SkipJsonSchema

from covewatch.fishing.models import WaterClarity
from covewatch.fishing.schemas import LakeClarity
from covewatch.levels.schemas import Gauge, LevelFt
from covewatch.schemas import ApiModel


class LakeCurationUpdate(ApiModel):
    """An omitted field keeps its value. `null` clears `normalPoolFt` and `clarity`."""

    supported: bool | SkipJsonSchema[None] = None
    normal_pool_ft: LevelFt | None = None
    clarity: WaterClarity | None = None


class LakeCuration(LakeClarity):
    lake_id: UUID
    supported: bool
    normal_pool_ft: float | None
    gauge: Gauge | None
