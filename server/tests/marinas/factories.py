from datetime import timedelta
from uuid import uuid4

from covewatch.marinas.models import FuelReport, FuelType, Marina
from tests.fakes.clock import START_TIME


async def create_marina(session, *, lake, **columns):
    defaults = {"name": "Test Marina", "lat": lake.north, "lng": lake.east, "services": ["Fuel", "Ramp"]}
    marina = Marina(lake_id=lake.id, **defaults | columns)
    session.add(marina)
    await session.commit()
    return marina


async def create_fuel_reports(session, *, marina, count, **columns):
    """Commit `count` reports without an author, a day apart, and return their ids as strings, newest first."""
    defaults = {"marina_id": marina.id, "fuel_type": FuelType.REGULAR, "price_per_gal": 4, "created_at": START_TIME}
    reports = [
        FuelReport(id=uuid4(), reported_at=START_TIME - timedelta(days=index + 1), **defaults | columns)
        for index in range(count)
    ]
    session.add_all(reports)
    await session.commit()
    return [str(report.id) for report in reports]
