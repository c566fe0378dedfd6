"""Creates a row in every table, mostly through the API. Each function returns ids by the names of path parameters."""

from sqlalchemy import delete

from covewatch.accounts.models import UserRole
from covewatch.bathymetry.grid import find_tile
from covewatch.bathymetry.importing.importer import import_survey
from covewatch.bathymetry.importing.survey_reader import read_survey
from covewatch.bathymetry.service import get_public_chart
from covewatch.billing.models import Subscription
from covewatch.imports.options import ReadOptions
from tests.accounts.api import fetch_user_id
from tests.accounts.factories import create_session_headers, create_user
from tests.alerts.api import subscribe_to_alerts
from tests.bathymetry.factories import SHORELINE, build_options, write_soundings
from tests.billing.api import expire_subscription, send_event
from tests.catches.api import get_catch_path, log_catch
from tests.curation.api import curate_lake
from tests.fakes.clock import START_TIME
from tests.fish_ids.api import PHOTO, identify_fish
from tests.hazards.api import delete_hazard, post_decision, post_vote, put_photo, report_hazard
from tests.lakes.factories import create_lake
from tests.levels.factories import create_gauge, create_reading
from tests.marinas.api import post_flag, report_fuel_price
from tests.marinas.factories import create_marina
from tests.planner.api import save_plan
from tests.routes.table import OWNER_ROLES, POSITION, ROLES, SIGN_IN_EMAIL, SIGNED_IN_ROLES
from tests.species.api import fetch_species_ids
from tests.zones.api import build_zone, get_zones_path


async def create_records(app, session, clients_by_role):
    """Sign in each role's client, and return the ids that each role's requests name."""
    lake = await create_lake(session, shoreline=SHORELINE, supported=True)
    for role in SIGNED_IN_ROLES:
        await sign_in_new_user(app, session, clients_by_role[role], role)
        await subscribe_to_alerts(clients_by_role[role], token=f"push-token-{role}")
    marina = await create_marina(session, lake=lake)
    moderator_client = clients_by_role["moderator"]
    shared_ids = {
        "lake_id": str(lake.id),
        "marina_id": str(marina.id),
        **await create_chart(session, lake, app.state.settings.data_directory),
        **await create_lake_content(session, moderator_client, lake),
        **await create_radar_tile(clients_by_role["guest"]),
        **await create_sign_in_code(app, clients_by_role["guest"]),
    }
    ids_by_owner = {
        role: await create_own_records(clients_by_role[role], moderator_client, lake, marina) for role in OWNER_ROLES
    }
    await send_event(clients_by_role["other_user"])
    await expire_subscription(clients_by_role["lapsed"])
    await session.execute(delete(Subscription).filter_by(user_id=ids_by_owner["free"]["user_id"]))
    await session.commit()
    return {role: shared_ids | ids_by_owner.get(role, ids_by_owner["pro"]) for role in ROLES}


async def sign_in_new_user(app, session, client, role):
    user_role = UserRole.MODERATOR if role == "moderator" else UserRole.USER
    user = await create_user(session, email=f"{role}@example.com", display_name=f"Captain {role}", role=user_role)
    client.headers.update(await create_session_headers(session, settings=app.state.settings, user_id=user.id))


async def create_chart(session, lake, survey_directory):
    options = build_options()
    survey = read_survey(write_soundings(survey_directory), ReadOptions(), options, SHORELINE)
    await import_survey(session, lake=lake, survey=survey, options=options, now=START_TIME)
    await session.commit()
    return {"tile_set_id": str((await get_public_chart(session, lake_id=lake.id)).tile_set_id)}


async def create_lake_content(session, moderator_client, lake):
    # Deleting the first gauge archives its reading.
    await create_gauge(session, lake=lake)
    await create_reading(session, lake=lake)
    await moderator_client.delete(f"/v1/moderation/lakes/{lake.id}/gauge")
    await create_gauge(session, lake=lake)
    await create_reading(session, lake=lake)

    species_ids = await fetch_species_ids(moderator_client, "Walleye")
    await curate_lake(moderator_client, lake, speciesIds=species_ids, clarity="clear", normalPoolFt=401)
    zone = (await moderator_client.post(get_zones_path(lake), json=build_zone())).raise_for_status().json()
    await post_decision(moderator_client, await report_hazard(moderator_client), "hide")
    return {"species_id": species_ids[0], "zone_id": zone["id"]}


async def create_radar_tile(client):
    frame = (await client.get("/v1/radar/frames")).json()["items"][-1]
    tile = find_tile(**POSITION, zoom=15)
    index = {"z": tile.zoom, "x": tile.x, "y": tile.y}
    await client.get(frame["tileUrlTemplate"].format_map(index))
    return {"frame_id": frame["id"], **index}


async def create_sign_in_code(app, client):
    await client.post("/v1/auth/codes", json={"email": SIGN_IN_EMAIL})
    return {"sign_in_code": app.state.providers.mail_sender.messages[-1].subject[:6]}


async def create_own_records(client, moderator_client, lake, marina):
    await send_event(client)
    hazard = await report_hazard(client, depthFt=1.5)
    await put_photo(client, hazard, PHOTO)
    await post_vote(moderator_client, hazard, "flag")
    await delete_hazard(client, await report_hazard(client))
    fuel_report = await report_fuel_price(client, marina)
    await post_flag(moderator_client, fuel_report)
    fish_id = await identify_fish(client)
    await client.delete(get_catch_path(await log_catch(client)))
    return {
        "user_id": await fetch_user_id(client),
        "hazard_id": hazard["id"],
        "fuel_report_id": fuel_report["id"],
        "fish_id_id": fish_id["id"],
        "catch_id": (await log_catch(client, fishIdId=fish_id["id"]))["id"],
        "plan_id": (await save_plan(client, lake))["id"],
    }
