from covewatch.errors import ForbiddenError, InvalidInputError, NotFoundError


class MarinaNotFoundError(NotFoundError):
    code = "marina_not_found"
    message = "We couldn't find that marina."


class FuelReportNotFoundError(NotFoundError):
    code = "fuel_report_not_found"
    message = "We couldn't find that fuel price."


class FuelReportTooSoonError(InvalidInputError):
    code = "fuel_report_too_soon"
    message = "You can report each fuel at a marina once every 6 hours."


class OwnFuelReportFlagError(ForbiddenError):
    code = "own_fuel_report_flag"
    message = "You can't flag your own report."
