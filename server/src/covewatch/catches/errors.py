from covewatch.catches.rules import FREE_CATCH_LIMIT
from covewatch.errors import ForbiddenError, GoneError, NotFoundError


class CatchNotFoundError(NotFoundError):
    code = "catch_not_found"
    message = "We couldn’t find that catch."


class CatchDeletedError(GoneError):
    code = "catch_deleted"
    message = "This catch has been deleted."


class CatchLimitReachedError(ForbiddenError):
    code = "catch_limit_reached"
    message = f"The free plan holds {FREE_CATCH_LIMIT} catches. Get Pro for an unlimited log."
