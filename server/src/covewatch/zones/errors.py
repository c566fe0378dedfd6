from covewatch.errors import ClientIdConflictError, InvalidFieldError, NotFoundError


class ZoneNotFoundError(NotFoundError):
    code = "zone_not_found"
    message = "We couldn’t find that fishing zone."


class ZoneIdConflictError(ClientIdConflictError):
    message = "This zone was already saved on another lake."


class InvalidZonePolygonError(InvalidFieldError):
    code = "invalid_zone_polygon"

    def __init__(self, message: str) -> None:
        super().__init__("polygon", message)
