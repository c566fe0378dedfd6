from uuid import uuid4


async def post_fuel_report(client, marina, **fields):
    report = {"clientId": str(uuid4()), "fuelType": "regular", "pricePerGal": 4.299, **fields}
    return await client.post(f"/v1/marinas/{marina.id}/fuel-reports", json=report)


async def report_fuel_price(client, marina, **fields):
    return (await post_fuel_report(client, marina, **fields)).raise_for_status().json()


async def post_flag(client, report):
    return await client.post(f"/v1/fuel-reports/{report['id']}/flags")


async def fetch_marinas(client, lake):
    return (await client.get(f"/v1/lakes/{lake.id}/marinas")).raise_for_status().json()["items"]


async def fetch_fuel_reports(client, lake):
    marinas = await fetch_marinas(client, lake)
    return [report for marina in marinas for fuel in marina["fuels"] for report in fuel["reports"]]


async def post_decision(client, report, decision):
    return await client.post(f"/v1/moderation/fuel-reports/{report['id']}/decisions", json={"decision": decision})
