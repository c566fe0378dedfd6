"""The fictional lakes. They lie on dry rangeland in Texas and New Mexico, so none covers a real lake."""

from dataclasses import dataclass

TIME_ZONES_BY_STATE = {"Texas": "America/Chicago", "New Mexico": "America/Denver"}


@dataclass(frozen=True)
class Island:
    east_meters: float
    north_meters: float
    radius_meters: float


@dataclass(frozen=True)
class DemoLake:
    name: str
    # The origin of the terrain, which is always open water.
    lat: float
    lng: float
    seed: int
    length_meters: float
    width_meters: float
    bearing_degrees: float
    arm_count: int
    hazard_count: int
    supported: bool = True
    # Islands at fixed positions, in addition to those that the seed produces.
    islands: tuple[Island, ...] = ()
    state: str = "Texas"

    @property
    def region(self) -> str:
        return f"Demo lake · {self.state}"

    @property
    def time_zone(self) -> str:
        return TIME_ZONES_BY_STATE[self.state]


# Its origin is the position at which the app's dev entries start.
HERON_RESERVOIR = DemoLake(
    name="Heron Reservoir",
    lat=32.8085,
    lng=-101.5867,
    seed=25,
    length_meters=9600,
    width_meters=1200,
    bearing_degrees=8,
    arm_count=12,
    hazard_count=150,
    islands=(
        Island(east_meters=230, north_meters=300, radius_meters=110),
        Island(east_meters=310, north_meters=440, radius_meters=80),
    ),
)

DEMO_LAKES = (
    HERON_RESERVOIR,
    # name, lat, lng, seed, length_meters, width_meters, bearing_degrees, arm_count, hazard_count
    DemoLake("Osprey Lake", 32.8010, -101.5400, 2, 2800, 1000, 160, 3, 18),
    DemoLake("Loon Pond", 33.0500, -101.3000, 3, 1500, 950, 60, 1, 0),
    DemoLake("Kingfisher Lake", 32.9000, -101.4200, 4, 3600, 1200, 115, 4, 9, supported=False),
    DemoLake("Pelican Reservoir", 32.8400, -101.2600, 5, 7400, 1100, 290, 9, 42),
    DemoLake("Lake Avocet", 32.6900, -101.3700, 6, 4200, 2000, 75, 4, 24),
    DemoLake("Cormorant Reservoir", 32.9300, -100.7800, 7, 6000, 900, 220, 7, 16, supported=False),
    DemoLake("Little Egret Lake", 32.9600, -101.1900, 8, 1900, 750, 20, 2, 6, supported=False),
    DemoLake("Teal Pond", 32.7300, -101.1700, 9, 1000, 600, 130, 1, 3, supported=False),
    DemoLake("Sandpiper Lake", 33.2200, -101.1200, 10, 3000, 1300, 340, 3, 12),
    DemoLake("Sandpiper Lake", 33.7800, -104.8800, 11, 2200, 900, 95, 2, 5, state="New Mexico"),
    DemoLake("Piñon Jay Lake", 33.9200, -105.0200, 12, 3800, 1000, 40, 5, 14, state="New Mexico"),
)
