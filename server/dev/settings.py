from pydantic import SecretStr

from covewatch.settings import BillingSettings, LogFormat, Settings

DEV_BILLING_SETTINGS = BillingSettings(
    secret=SecretStr("development-only-billing-secret-do-not-deploy"),
    checkout_url="/dev/billing/checkout",
    portal_url="/dev/billing/manage",
    monthly_price_cents=499,
    annual_price_cents=3999,
)


class DevSettings(Settings):
    database_url: str = "postgresql://postgres@localhost:5432/covewatch"
    jwt_secret: SecretStr = SecretStr("development-only-secret-do-not-deploy")
    log_format: LogFormat = "text"
    # Acceptance tests sign in many users from one address.
    sign_in_requests_per_minute: int = 10_000
    billing: BillingSettings | None = DEV_BILLING_SETTINGS
    dev_live_providers: bool = False
