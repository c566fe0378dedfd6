from covewatch.errors import InvalidFieldError


def check_coordinate_pair(*, lat: float | None, lng: float | None) -> None:
    """An optional position has both coordinates or neither."""
    if (lat is None) != (lng is None):
        raise InvalidFieldError("lat" if lat is None else "lng", "Enter both latitude and longitude.")
