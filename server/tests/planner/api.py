TODAY = "2026-06-01"
TOMORROW = "2026-06-02"
# From `START_TIME`, which is 07:00 at the lake.
HOURS_UNTIL_TOMORROW = 17


async def request_day_outlook(client, lake, **parameters):
    return await client.get(f"/v1/lakes/{lake.id}/day-outlook", params=parameters)


async def fetch_day_outlook(client, lake, **parameters):
    return (await request_day_outlook(client, lake, **parameters)).raise_for_status().json()


def get_plan_path(plan):
    return f"/v1/day-plans/{plan['id']}"


async def post_plan(client, lake, **fields):
    return await client.post("/v1/day-plans", json={"lakeId": str(lake.id), "date": TOMORROW, **fields})


async def save_plan(client, lake, **fields):
    return (await post_plan(client, lake, **fields)).raise_for_status().json()


async def fetch_plan(client, plan):
    return (await client.get(get_plan_path(plan))).raise_for_status().json()


async def fetch_plans(client, **parameters):
    return (await client.get("/v1/day-plans", params=parameters)).raise_for_status().json()["items"]
