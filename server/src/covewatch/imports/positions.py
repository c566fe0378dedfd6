from covewatch.lakes.placement import MAX_SHORE_DISTANCE_METERS
from covewatch.lakes.schemas import Position


def describe_position_on_land(position: Position) -> str:
    return f"no lake within {MAX_SHORE_DISTANCE_METERS} m of latitude, longitude {position.lat:.5f}, {position.lng:.5f}"
