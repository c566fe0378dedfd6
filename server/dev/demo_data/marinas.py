"""The fictional marinas. Their fuel reports have no author, like those of a deleted account."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from shapely import Point
from shapely.ops import nearest_points
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.imports.features import Feature, FeatureSet
from covewatch.imports.marinas import import_marinas
from covewatch.imports.projection import WGS84_CRS
from covewatch.marinas.models import FuelReport, FuelType, Marina
from dev.demo_data.terrain import Terrain


@dataclass(frozen=True)
class DemoFuelReport:
    fuel_type: FuelType
    price_per_gal: float
    age: timedelta


@dataclass(frozen=True)
class DemoMarina:
    name: str
    # In the lake's local coordinates. The marina is on the nearest point of the shore.
    approximate_position: Point
    services: str
    fuel_reports: tuple[DemoFuelReport, ...] = ()


MARINAS_BY_LAKE_NAME = {
    "Heron Reservoir": [
        DemoMarina(
            "Cedar Point Marina",
            Point(-650, -1000),
            "Fuel, Ramp, Bait, Pump-out",
            (
                DemoFuelReport(FuelType.REGULAR, 4.29, timedelta(hours=2)),
                DemoFuelReport(FuelType.REGULAR, 4.35, timedelta(days=6)),
                DemoFuelReport(FuelType.REGULAR, 4.19, timedelta(days=17)),
                DemoFuelReport(FuelType.ETHANOL_FREE, 4.89, timedelta(hours=26)),
                DemoFuelReport(FuelType.ETHANOL_FREE, 4.95, timedelta(days=9)),
                DemoFuelReport(FuelType.DIESEL, 4.55, timedelta(days=19)),
            ),
        ),
        DemoMarina(
            "North Fork Landing",
            Point(900, 4600),
            "Fuel, Slips, Food",
            (
                DemoFuelReport(FuelType.REGULAR, 4.45, timedelta(days=4)),
                DemoFuelReport(FuelType.PREMIUM, 5.10, timedelta(days=4)),
            ),
        ),
        DemoMarina("South Shore Boat Club", Point(300, -3100), "Ramp, Slips, Repairs"),
    ],
    "Osprey Lake": [DemoMarina("Osprey Cove Marina", Point(600, 0), "Fuel, Ramp")],
    "Pelican Reservoir": [
        DemoMarina(
            "Pelican Harbor",
            Point(0, 700),
            "Fuel, Ramp, Slips, Rentals",
            (DemoFuelReport(FuelType.REGULAR, 4.399, timedelta(days=2)),),
        )
    ],
}


async def load_demo_marinas(session: AsyncSession, *, terrain: Terrain, lake_id: UUID, now: datetime) -> None:
    for demo_marina in MARINAS_BY_LAKE_NAME.get(terrain.lake.name, []):
        shore_point, _ = nearest_points(terrain.shoreline.exterior, demo_marina.approximate_position)
        attributes = {"name": demo_marina.name, "services": demo_marina.services}
        feature = Feature(label=demo_marina.name, geometry=terrain.convert_to_wgs84(shore_point), attributes=attributes)
        await import_marinas(session, feature_set=FeatureSet(list(attributes), [feature], WGS84_CRS))
        marina_id = await session.scalar(select(Marina.id).filter_by(lake_id=lake_id, name=demo_marina.name))
        session.add_all(
            FuelReport(
                id=uuid4(),
                marina_id=marina_id,
                fuel_type=report.fuel_type,
                price_per_gal=report.price_per_gal,
                reported_at=now - report.age,
                created_at=now - report.age,
            )
            for report in demo_marina.fuel_reports
        )
