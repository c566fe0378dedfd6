from types import NoneType

import pytest

from covewatch.errors import ConfigurationError
from covewatch.fish_ids.chat_completions import ChatCompletionsIdentifier
from covewatch.production import create_production_app
from covewatch.settings import DatabaseSettings, Settings, SmtpSettings, load_settings
from tests.fakes.push import FakePushSender
from tests.processes import SERVER_DIRECTORY, list_variable_names, write_production_env_file

pytestmark = pytest.mark.usefixtures("empty_environment")


@pytest.mark.parametrize(
    "url",
    [
        "postgresql://postgres@localhost:5432/covewatch",
        "postgres://user:p%40ss@db.example.com/covewatch?sslmode=require",
        "postgresql://postgres@/covewatch?host=/var/run/postgresql",
    ],
)
def test_database_commands_need_only_the_url(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    assert load_settings(DatabaseSettings).database_url == url


@pytest.mark.parametrize(
    "url", ["covewatch", "mysql://localhost/covewatch", "postgresql://host:port/covewatch", "postgresql:///a?b=c"]
)
def test_malformed_database_url_is_rejected(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(ConfigurationError, match="DATABASE_URL is invalid"):
        load_settings(DatabaseSettings)


@pytest.mark.parametrize(
    ("settings_class", "expected_message"),
    [
        (Settings, "DATABASE_URL is not set; JWT_SECRET is not set"),
        (SmtpSettings, "SMTP_HOST is not set; SMTP_SENDER is not set"),
    ],
)
def test_error_names_every_missing_variable(settings_class, expected_message):
    with pytest.raises(ConfigurationError, match=f"^{expected_message}$"):
        load_settings(settings_class)


def test_short_secret_is_rejected_without_printing_it(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(ConfigurationError, match="JWT_SECRET is invalid") as error_info:
        load_settings(Settings)

    assert "hunter2" not in str(error_info.value)


@pytest.fixture
def required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/covewatch")
    monkeypatch.setenv("JWT_SECRET", "s" * 32)


@pytest.fixture
def billing_variables(monkeypatch, required_variables):
    monkeypatch.setenv("BILLING_SECRET", "1" * 32)
    monkeypatch.setenv("BILLING_CHECKOUT_URL", "https://pay.example.com/checkout")
    monkeypatch.setenv("BILLING_PORTAL_URL", "/manage")
    monkeypatch.setenv("BILLING_MONTHLY_PRICE_CENTS", "599")
    monkeypatch.setenv("BILLING_ANNUAL_PRICE_CENTS", "4999")


def test_billing_is_off_while_its_variables_are_empty(monkeypatch, required_variables):
    monkeypatch.setenv("BILLING_SECRET", "")

    assert load_settings(Settings).billing is None


def test_billing_is_read_from_its_variables(billing_variables):
    billing = load_settings(Settings).billing

    assert (billing.portal_url, billing.monthly_price_cents, billing.currency) == ("/manage", 599, "USD")


@pytest.mark.parametrize(
    ("name", "value", "problem"),
    [
        ("BILLING_SECRET", "", "is not set"),
        ("BILLING_SECRET", "short", "is invalid"),
        ("BILLING_CHECKOUT_URL", "pay.example.com", "is invalid"),
        ("BILLING_MONTHLY_PRICE_CENTS", "4.99", "is invalid"),
        ("FORWARDED_ALLOW_IPS", "192.0.2.1,proxy.example.com", "is invalid"),
        ("FORWARDED_ALLOW_IPS", "*", "is invalid"),
        ("OPEN_METEO_URL", "weather.example.com", "is invalid"),
        ("PUSH_SENDER_FACTORY", "absent_module:create_sender", "is invalid"),
        ("PUSH_SENDER_FACTORY", "math:pi", "is invalid"),
    ],
)
def test_error_names_the_variable_of_an_optional_service(monkeypatch, billing_variables, name, value, problem):
    monkeypatch.setenv(name, value)

    with pytest.raises(ConfigurationError, match=f"^{name} {problem}"):
        load_settings(Settings)


@pytest.mark.parametrize("name", list_variable_names())
def test_example_file_lists_the_variable(name):
    assert f"\n{name}=" in (SERVER_DIRECTORY / ".env.example").read_text()


@pytest.mark.parametrize("name", list_variable_names())
def test_docs_describe_the_variable(name):
    pages = (SERVER_DIRECTORY.parent / "docs").glob("*.md")

    assert any(f"`{name}" in page.read_text() for page in pages)


def test_fish_id_url_needs_a_model(monkeypatch):
    monkeypatch.setenv("FISH_ID_URL", "http://127.0.0.1:8080")

    with pytest.raises(ConfigurationError, match="FISH_ID_MODEL is not set"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("fish_id_lines", "expected_class"),
    [("", NoneType), ("FISH_ID_URL=http://127.0.0.1:8080\nFISH_ID_MODEL=test-model", ChatCompletionsIdentifier)],
)
def test_production_has_the_real_identifier_or_none(tmp_path, fish_id_lines, expected_class):
    write_production_env_file(tmp_path, fish_id_lines)

    assert isinstance(create_production_app().state.providers.fish_identifier, expected_class)


@pytest.mark.parametrize(
    ("factory", "expected_class"), [("", NoneType), ("tests.fakes.push:FakePushSender", FakePushSender)]
)
def test_production_has_the_configured_push_sender_or_none(tmp_path, factory, expected_class):
    write_production_env_file(tmp_path, f"PUSH_SENDER_FACTORY={factory}")

    assert isinstance(create_production_app().state.providers.push_sender, expected_class)


def test_factory_must_return_a_push_sender(tmp_path):
    write_production_env_file(tmp_path, "PUSH_SENDER_FACTORY=builtins:dict")

    with pytest.raises(ConfigurationError, match=r"PUSH_SENDER_FACTORY must return .* got dict"):
        create_production_app()
