from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from covewatch.api.pagination import Page
from covewatch.api.schemas import NORMALIZED_TEXT, ApiModel, Timestamp
from covewatch.billing.models import ProPlan, SubscriptionPlan, SubscriptionStatus

VendorId = Annotated[str, Field(min_length=1, max_length=255), NORMALIZED_TEXT]


class Subscription(ApiModel):
    plan: SubscriptionPlan = Field(description="`free` until the first purchase. A lapsed subscription keeps its plan.")
    status: SubscriptionStatus
    current_period_end: datetime | None
    cancel_at_period_end: bool
    is_pro: bool
    pro_until: datetime | None = Field(description="When a cached copy of this response stops granting Pro.")


class Offer(ApiModel):
    plan: ProPlan
    price_cents: int
    currency: str = Field(description="ISO 4217 code.")


class OfferPage(Page[Offer]):
    pass


class CheckoutSessionCreate(ApiModel):
    plan: ProPlan


class BillingSession(ApiModel):
    url: str = Field(description="A hosted page that ends at `covewatch://billing-return?result=success|canceled`.")


class BillingEventCreate(ApiModel):
    """The complete state of one user's subscription at `occurredAt`."""

    id: VendorId
    occurred_at: Timestamp
    user_id: UUID
    plan: ProPlan
    status: Literal[
        SubscriptionStatus.ACTIVE, SubscriptionStatus.PAST_DUE, SubscriptionStatus.CANCELED, SubscriptionStatus.EXPIRED
    ]
    current_period_end: Timestamp
    cancel_at_period_end: bool = False
    billing_customer_id: VendorId | None = None


class BillingEventOutcome(StrEnum):
    APPLIED = "applied"
    DUPLICATE = "duplicate"
    SUPERSEDED = "superseded"
    UNKNOWN_USER = "unknown_user"


class BillingEventResult(ApiModel):
    outcome: BillingEventOutcome
