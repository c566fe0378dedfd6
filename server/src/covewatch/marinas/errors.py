from covewatch.errors import ForbiddenError, GoneError, InvalidInputError, NotFoundError


class MarinaNotFoundError(NotFoundError):
    code = "marina_not_found"
    message = "We couldn’t find that marina."


class FuelReportNotFoundError(NotFoundError):
    code = "fuel_report_not_found"
    message = "We couldn’t find that fuel price."


class FuelReportTooSoonError(InvalidInputError):
    code = "fuel_report_too_soon"
    message = "You can report each fuel at a marina once every 6 hours."


class OwnFuelReportFlagError(ForbiddenError):
    code = "own_fuel_report_flag"
    message = "You can’t flag your own report."


class NotFuelReportAuthorError(ForbiddenError):
    code = "not_fuel_report_author"
    message = "You can only correct your own fuel prices."


class FuelReportReplacedError(GoneError):
    code = "fuel_report_replaced"
    message = "You’ve already corrected this fuel price."
