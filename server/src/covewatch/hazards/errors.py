from covewatch.errors import ForbiddenError, GoneError, InvalidInputError, NotFoundError


class HazardNotFoundError(NotFoundError):
    code = "hazard_not_found"
    message = "This hazard isn’t on the map."


class HazardDeletedError(GoneError):
    code = "hazard_deleted"
    message = "This hazard has been deleted."


class HazardNotOnWaterError(InvalidInputError):
    code = "hazard_not_on_water"
    message = "Place the hazard on the water"


class NotHazardAuthorError(ForbiddenError):
    code = "not_hazard_author"
    message = "Only the boater who reported this hazard can change it."


class OwnHazardVoteError(ForbiddenError):
    code = "own_hazard_vote"
    message = "You can’t confirm, mark gone or flag your own report."
