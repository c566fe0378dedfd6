from collections.abc import Sequence

from shapely import Polygon

from covewatch.lakes.geometry import BOUNDARY_DECIMAL_PLACES
from covewatch.zones.errors import InvalidZonePolygonError

MIN_VERTEX_COUNT = 3
MAX_VERTEX_COUNT = 500


def build_zone_polygon(ring: Sequence[Sequence[float]]) -> Polygon:
    """`ring` holds [lng, lat] vertices and may be open or closed."""
    vertices = [(round(lng, BOUNDARY_DECIMAL_PLACES), round(lat, BOUNDARY_DECIMAL_PLACES)) for lng, lat in ring]
    if any(abs(lng) > 180 or abs(lat) > 90 for lng, lat in vertices):
        raise InvalidZonePolygonError("Keep every corner of the zone on the map.")
    if len(set(vertices)) < MIN_VERTEX_COUNT:
        raise InvalidZonePolygonError(f"Draw the zone with at least {MIN_VERTEX_COUNT} corners.")
    if len(set(vertices)) > MAX_VERTEX_COUNT:
        raise InvalidZonePolygonError(f"Draw the zone with {MAX_VERTEX_COUNT} corners or fewer.")
    polygon = Polygon(vertices)
    if not polygon.is_valid:
        raise InvalidZonePolygonError("The outline crosses itself. Move a corner so that no edges cross.")
    return polygon
