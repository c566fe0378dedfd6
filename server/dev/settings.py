from pydantic import SecretStr

from covewatch.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://postgres@localhost:5432/covewatch"
    jwt_secret: SecretStr = SecretStr("development-only-secret-do-not-deploy")
    # Acceptance tests sign in many users from one address.
    sign_in_requests_per_minute: int = 10_000
