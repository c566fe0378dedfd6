from covewatch.errors import ForbiddenError, InvalidInputError, NotFoundError, ServiceUnavailableError
from covewatch.fish_ids.rules import FREE_MONTHLY_LIMIT, PRO_MONTHLY_LIMIT


class FishIdNotFoundError(NotFoundError):
    code = "fish_id_not_found"
    message = "We couldn’t find that fish ID."


class FishIdNotConfiguredError(ServiceUnavailableError):
    code = "fish_id_not_configured"
    message = "Fish ID isn’t available yet."


class FishIdFailedError(ServiceUnavailableError):
    code = "fish_id_failed"
    message = "We couldn’t check that photo, so it didn’t use one of your IDs. Try again."


class NoFishFoundError(InvalidInputError):
    code = "no_fish_found"
    message = "We couldn’t find a fish in that photo, so it didn’t use one of your IDs."


class FishIdQuotaReachedError(ForbiddenError):
    code = "fish_id_quota_reached"

    def __init__(self, *, is_pro: bool) -> None:
        super().__init__(
            f"You’ve used all {PRO_MONTHLY_LIMIT} fish IDs this month. Your quota resets on the 1st."
            if is_pro
            else f"You’ve used your {FREE_MONTHLY_LIMIT} free fish IDs this month. Pro includes {PRO_MONTHLY_LIMIT}."
        )
