from covewatch.errors import InvalidFieldError, NotFoundError
from covewatch.weather.rules import DETAILED_DAY_COUNT


class DayPlanNotFoundError(NotFoundError):
    code = "day_plan_not_found"
    message = "We couldn’t find that plan."


class DateOutOfRangeError(InvalidFieldError):
    code = "date_out_of_range"

    def __init__(self) -> None:
        super().__init__("date", f"Choose today or one of the next {DETAILED_DAY_COUNT - 1} days.")
