"""Every route, a valid request for it, and who may make that request.

A name in braces is replaced by an id from `tests/routes/records.py`.
"""

from dataclasses import dataclass, field
from uuid import uuid4

from tests.billing.api import PERIOD_END
from tests.fakes.clock import START_TIME
from tests.lakes.factories import LAKE_LAT, LAKE_LNG
from tests.planner.api import TOMORROW
from tests.zones.api import build_zone

# An owner's requests name their own records. The other roles' requests name those of the Pro user.
OWNER_ROLES = ("pro", "free", "lapsed")
# `other_user` has Pro, so that a missing entitlement cannot mask a missing ownership check.
SIGNED_IN_ROLES = (*OWNER_ROLES, "other_user", "moderator")
ROLES = (*SIGNED_IN_ROLES, "guest")

# An outcome is `ALLOWED` for any success, and otherwise the status and the error code.
ALLOWED = "allowed"
PUBLIC = dict.fromkeys(ROLES, ALLOWED)
SIGNED_IN = PUBLIC | {"guest": "401 unauthorized"}


def refuse_roles(roles, outcome):
    return SIGNED_IN | dict.fromkeys(roles, outcome)


NON_OWNERS = ("other_user", "moderator")
PRO = refuse_roles(("free", "lapsed", "moderator"), "403 pro_required")
MODERATOR = refuse_roles((*OWNER_ROLES, "other_user"), "403 forbidden")
HAZARD_AUTHOR = refuse_roles(NON_OWNERS, "403 not_hazard_author")
CATCH_OWNER = refuse_roles(NON_OWNERS, "404 catch_not_found")
FISH_ID_OWNER = refuse_roles(NON_OWNERS, "404 fish_id_not_found")
PLAN_OWNER = refuse_roles(NON_OWNERS, "404 day_plan_not_found")
NOT_HAZARD_AUTHOR = refuse_roles(OWNER_ROLES, "403 own_hazard_vote")
NOT_FUEL_REPORT_AUTHOR = refuse_roles(OWNER_ROLES, "403 own_fuel_report_flag")
NOT_PRO = refuse_roles(("pro", "other_user"), "409 already_subscribed")
EVER_SUBSCRIBED = refuse_roles(("free", "moderator"), "409 no_subscription")


@dataclass(frozen=True)
class Route:
    label: str
    outcomes_by_role: dict
    json: dict | None = None
    query: dict = field(default_factory=dict)
    # The fields beside the photo in a multipart body.
    form: dict | None = None

    def __str__(self):
        return self.label

    @property
    def method(self):
        return self.label.split()[0]

    @property
    def path(self):
        return self.label.split()[1]

    @property
    def allowed_role(self):
        return next(role for role in ROLES if self.outcomes_by_role[role] == ALLOWED)


NOW = START_TIME.isoformat()
NEW_ID = {"clientId": str(uuid4())}
POSITION = {"lat": LAKE_LAT + 0.000321, "lng": LAKE_LNG - 0.000321}
SIGN_IN_EMAIL = "new-boater@example.com"
SESSION = {"email": SIGN_IN_EMAIL, "code": "{sign_in_code}", "acceptedSafetyAt": NOW}
HAZARD = {"type": "stump", "note": "Just under the surface", "depthFt": 2, **POSITION}
CATCH = {
    "speciesName": "Walleye",
    "caughtAt": NOW,
    "lengthIn": 20,
    "weightLb": 3,
    "lakeId": "{lake_id}",
    "note": "On a jig",
    **POSITION,
}
FUEL_REPORT = {"fuelType": "diesel", "pricePerGal": 4.5, "reportedAt": NOW, "replacesId": str(uuid4()), **NEW_ID}
BILLING_EVENT = {
    "id": "event-1",
    "occurredAt": NOW,
    "userId": "{user_id}",
    "plan": "pro_annual",
    "status": "active",
    "currentPeriodEnd": PERIOD_END.isoformat(),
    "cancelAtPeriodEnd": False,
    "billingCustomerId": "customer-1",
}
CURATION = {
    "name": "Renamed Lake",
    "region": "Iowa",
    "supported": True,
    "normalPoolFt": 403,
    "clarity": "stained",
    "speciesIds": ["{species_id}"],
    "approaches": ["Troll the drop-off"],
    "baits": ["Leeches"],
}
GAUGE = {"siteId": "DEMO-0001", "parameterCode": "62614", "timeSeriesId": None, "datumOffsetFt": 0}
LEVEL_READING = {"levelFt": 400, "source": "Dam office", "readAt": NOW}
MARINA = {"name": "North Marina", "services": ["Fuel"], **POSITION}
ZONE = build_zone(notes="Fish the edge", targetSpeciesIds=["{species_id}"])

ROUTES = [
    Route("GET /health", PUBLIC),
    Route("GET /openapi.json", PUBLIC),
    Route("GET /v1/capabilities", PUBLIC),
    # Accounts
    Route("POST /v1/auth/codes", PUBLIC, {"email": SIGN_IN_EMAIL}),
    Route("POST /v1/auth/sessions", PUBLIC, SESSION),
    Route("DELETE /v1/auth/sessions/current", SIGNED_IN),
    Route("GET /v1/me", SIGNED_IN),
    Route("PATCH /v1/me", SIGNED_IN, {"displayName": "Captain Ro", "acceptedSafetyAt": NOW}),
    Route("DELETE /v1/me", SIGNED_IN),
    # Alerts
    Route("GET /v1/me/alert-settings", SIGNED_IN),
    Route("PUT /v1/me/alert-settings", SIGNED_IN, {"isEnabled": True}),
    Route("PUT /v1/me/alert-position", SIGNED_IN, {"observedAt": NOW, **POSITION}),
    Route("POST /v1/me/device-tokens", SIGNED_IN, {"token": "push-token-new", "platform": "ios"}),
    Route("DELETE /v1/me/device-tokens/current", SIGNED_IN),
    # Billing. An event is authenticated by its signature, which `tests/billing/test_events.py` covers.
    Route("GET /v1/me/subscription", SIGNED_IN),
    Route("GET /v1/billing/offers", PUBLIC),
    Route("POST /v1/billing/checkout-sessions", NOT_PRO, {"plan": "pro_monthly"}),
    Route("POST /v1/billing/portal-sessions", EVER_SUBSCRIBED),
    Route("POST /v1/billing/events", PUBLIC, BILLING_EVENT),
    # Lakes
    Route("GET /v1/lakes", PUBLIC, query={"query": "test", **POSITION}),
    Route("GET /v1/lakes/{lake_id}", PUBLIC),
    Route("GET /v1/lakes/{lake_id}/boundary", PUBLIC),
    Route("GET /v1/lakes/{lake_id}/bathymetry", PUBLIC),
    Route("GET /v1/lakes/{lake_id}/bathymetry/{tile_set_id}/{z}/{x}/{y}.png", PUBLIC),
    Route("GET /v1/lakes/{lake_id}/depth", PUBLIC, query=POSITION),
    Route("GET /v1/lakes/{lake_id}/offline-pack", PRO),
    Route("GET /v1/lakes/{lake_id}/offline-pack/data", PRO, query={"chartVersion": 1}),
    # Hazards
    Route("GET /v1/lakes/{lake_id}/hazards", PUBLIC),
    Route("GET /v1/lakes/{lake_id}/hazards.gpx", PUBLIC),
    Route("WEBSOCKET /v1/lakes/{lake_id}/events", PUBLIC),
    Route("GET /v1/me/hazards", SIGNED_IN),
    Route("POST /v1/hazards", SIGNED_IN, {"observedAt": NOW, **HAZARD, **NEW_ID}),
    Route("GET /v1/hazards/{hazard_id}", PUBLIC),
    Route("PATCH /v1/hazards/{hazard_id}", HAZARD_AUTHOR, {"editedAt": NOW, **HAZARD}),
    Route("DELETE /v1/hazards/{hazard_id}", HAZARD_AUTHOR),
    Route("POST /v1/hazards/{hazard_id}/votes", NOT_HAZARD_AUTHOR, {"kind": "confirm", "observedAt": NOW}),
    Route("GET /v1/hazards/{hazard_id}/photo", PUBLIC),
    Route("PUT /v1/hazards/{hazard_id}/photo", HAZARD_AUTHOR, form={}),
    Route("DELETE /v1/hazards/{hazard_id}/photo", HAZARD_AUTHOR),
    # Conditions and fishing
    Route("GET /v1/lakes/{lake_id}/levels", PUBLIC),
    Route("GET /v1/lakes/{lake_id}/forecast", PUBLIC),
    Route("GET /v1/radar/frames", PUBLIC),
    Route("GET /v1/radar/tiles/{frame_id}/{z}/{x}/{y}.png", PUBLIC),
    Route("GET /v1/species", PUBLIC),
    Route("GET /v1/lakes/{lake_id}/clarity", PUBLIC),
    Route("GET /v1/lakes/{lake_id}/fishing", PUBLIC),
    Route("GET /v1/lakes/{lake_id}/zones", PRO),
    # Day Planner. Deleting another user's plan succeeds and changes nothing.
    Route("GET /v1/lakes/{lake_id}/day-outlook", PRO),
    Route("GET /v1/day-plans", SIGNED_IN),
    Route("POST /v1/day-plans", PRO, {"lakeId": "{lake_id}", "date": TOMORROW, "notes": "Launch at six"}),
    Route("GET /v1/day-plans/{plan_id}", PLAN_OWNER),
    Route("PATCH /v1/day-plans/{plan_id}", PLAN_OWNER, {"notes": "Launch at six"}),
    Route("DELETE /v1/day-plans/{plan_id}", SIGNED_IN),
    # Fish IDs and catches
    Route("GET /v1/fish-ids", SIGNED_IN),
    Route("POST /v1/fish-ids", SIGNED_IN, form={"lakeId": "{lake_id}", **NEW_ID}),
    Route("GET /v1/fish-ids/quota", SIGNED_IN),
    Route("GET /v1/fish-ids/{fish_id_id}", FISH_ID_OWNER),
    Route("GET /v1/fish-ids/{fish_id_id}/photo", FISH_ID_OWNER),
    Route("GET /v1/catches", SIGNED_IN),
    # Anyone can log a catch, but only its owner can attach a fish ID's photo.
    Route("POST /v1/catches", FISH_ID_OWNER, {"fishIdId": "{fish_id_id}", **CATCH, **NEW_ID}),
    Route("GET /v1/catches/summary", SIGNED_IN),
    Route("GET /v1/catches/{catch_id}", CATCH_OWNER),
    Route("PATCH /v1/catches/{catch_id}", CATCH_OWNER, CATCH),
    Route("DELETE /v1/catches/{catch_id}", CATCH_OWNER),
    Route("GET /v1/catches/{catch_id}/photo", CATCH_OWNER),
    Route("PUT /v1/catches/{catch_id}/photo", CATCH_OWNER, form={}),
    Route("DELETE /v1/catches/{catch_id}/photo", CATCH_OWNER),
    # Marinas
    Route("GET /v1/lakes/{lake_id}/marinas", PUBLIC),
    Route("POST /v1/marinas/{marina_id}/fuel-reports", SIGNED_IN, FUEL_REPORT),
    Route("POST /v1/fuel-reports/{fuel_report_id}/flags", NOT_FUEL_REPORT_AUTHOR),
    # Moderation
    Route("GET /v1/moderation/queue", MODERATOR),
    Route("GET /v1/moderation/hidden", MODERATOR),
    Route("POST /v1/moderation/hazards/{hazard_id}/decisions", MODERATOR, {"decision": "hide"}),
    Route("POST /v1/moderation/fuel-reports/{fuel_report_id}/decisions", MODERATOR, {"decision": "hide"}),
    Route("GET /v1/moderation/lakes/{lake_id}", MODERATOR),
    Route("PATCH /v1/moderation/lakes/{lake_id}", MODERATOR, CURATION),
    Route("GET /v1/moderation/lakes/{lake_id}/bathymetry", MODERATOR),
    Route("PATCH /v1/moderation/lakes/{lake_id}/bathymetry", MODERATOR, {"isPublished": False}),
    Route("PUT /v1/moderation/lakes/{lake_id}/gauge", MODERATOR, GAUGE),
    Route("DELETE /v1/moderation/lakes/{lake_id}/gauge", MODERATOR),
    Route("POST /v1/moderation/lakes/{lake_id}/gauge-tests", MODERATOR, GAUGE),
    Route("POST /v1/moderation/lakes/{lake_id}/level-readings", MODERATOR, LEVEL_READING),
    Route("POST /v1/moderation/lakes/{lake_id}/marinas", MODERATOR, MARINA),
    Route("PUT /v1/moderation/lakes/{lake_id}/marinas/{marina_id}", MODERATOR, MARINA),
    Route("DELETE /v1/moderation/lakes/{lake_id}/marinas/{marina_id}", MODERATOR),
    Route("POST /v1/moderation/lakes/{lake_id}/zones", MODERATOR, ZONE),
    Route("PUT /v1/moderation/lakes/{lake_id}/zones/{zone_id}", MODERATOR, ZONE),
    Route("DELETE /v1/moderation/lakes/{lake_id}/zones/{zone_id}", MODERATOR),
]
HTTP_ROUTES = [route for route in ROUTES if route.method != "WEBSOCKET"]
