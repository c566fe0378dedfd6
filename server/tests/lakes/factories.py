import numpy as np
from shapely import MultiPolygon, Polygon, box

from covewatch.lakes.geometry import WGS84_ELLIPSOID, extract_polygons
from covewatch.lakes.models import Lake
from covewatch.lakes.shorelines import store_shorelines

LAKE_LAT = 45.0
LAKE_LNG = -90.0


def build_square(*, lat=LAKE_LAT, lng=LAKE_LNG, radius_degrees=0.01):
    """By default about 2.2 km from north to south and 1.6 km from west to east."""
    return box(lng - radius_degrees, lat - radius_degrees, lng + radius_degrees, lat + radius_degrees)


def build_irregular_shoreline(*, lat=LAKE_LAT, lng=LAKE_LNG):
    angles = np.linspace(0, 2 * np.pi, 1500, endpoint=False)
    radii = 0.01 + 0.002 * np.sin(7 * angles) + 0.0005 * np.sin(41 * angles) + 0.0001 * np.sin(173 * angles)
    return MultiPolygon([Polygon(np.column_stack([lng + radii * np.cos(angles), lat + radii * np.sin(angles)]))])


def offset_position(*, lat=LAKE_LAT, lng=LAKE_LNG, bearing_degrees, distance_meters):
    offset_lng, offset_lat, _ = WGS84_ELLIPSOID.fwd(lng, lat, bearing_degrees, distance_meters)
    return {"lat": offset_lat, "lng": offset_lng}


async def create_lake(session, *, lat=LAKE_LAT, lng=LAKE_LNG, shoreline=None, **columns):
    """Commit a lake. Without `shoreline`, its water extends 0.01 degrees in each direction from `lat`, `lng`."""
    lake = Lake(**{"name": "Test Lake", "region": "Wisconsin", "time_zone": "America/Chicago", **columns})
    polygons = extract_polygons(shoreline or build_square(lat=lat, lng=lng))
    await store_shorelines(session, shorelines_by_lake={lake: MultiPolygon(polygons)})
    await session.commit()
    return lake
