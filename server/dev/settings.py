from pydantic import Field, SecretStr

from covewatch.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://postgres@localhost:5432/covewatch"
    jwt_secret: SecretStr = SecretStr("development-only-secret-do-not-deploy")
    # Acceptance tests sign in many users from one address.
    sign_in_requests_per_minute: int = 10_000
    # The fakes keep their state in memory.
    worker_count: int = Field(default=1, ge=1, le=1)
