from covewatch.fishing.models import WaterClarity
from covewatch.schemas import ApiModel, LocalTime


class LakeClarity(ApiModel):
    """Both fields are `null` while the lake has no clarity reading."""

    clarity: WaterClarity | None
    clarity_updated_at: LocalTime | None
