"""The real adapter against a mock model server on loopback."""

import json
from base64 import b64decode
from uuid import uuid4

import pytest
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse

from covewatch.fish_ids.chat_completions import create_chat_completions_identifier
from covewatch.fish_ids.schemas import SpeciesCandidate
from covewatch.settings import FishIdSettings
from covewatch.species.schemas import FishSpecies
from covewatch.upstream.client import ProviderError
from tests.helpers import serve_app
from tests.photos.factories import build_jpeg, decode_image

WALLEYE = FishSpecies(id=uuid4(), common_name="Walleye", scientific_name="Sander vitreus")
PHOTO = build_jpeg(size=(2048, 1024))


def build_answer(**fields):
    candidate = {"common_name": "Walleye", "scientific_name": "Sander vitreus", "confidence_pct": 91, **fields}
    return json.dumps({"is_fish": True, "candidates": [candidate]})


def build_completion(content, *, finish_reason="stop"):
    return JSONResponse({"choices": [{"message": {"content": content}, "finish_reason": finish_reason}]})


@pytest.fixture
async def model_server(monkeypatch):
    """The state of a server that answers with `response`, or never if that is None."""
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    app = FastAPI()
    app.state.response = build_completion(build_answer())

    @app.post("/v1/chat/completions")
    async def create_completion(request: Request):
        app.state.headers, app.state.body = request.headers, await request.json()
        if app.state.response is None:
            # Returns when the client disconnects.
            await request.receive()
        return app.state.response

    async with serve_app(app) as address:
        app.state.url = f"http://{address}"
        yield app.state


@pytest.fixture
def identify_fish(model_server):
    def call_adapter(**fields):
        settings = FishIdSettings(**{"url": model_server.url, "model": "test-model", **fields})
        return create_chat_completions_identifier(settings).identify_fish(jpeg=PHOTO, known_species=[WALLEYE])

    return call_adapter


@pytest.mark.parametrize("url_suffix", ["", "/v1/"])
async def test_answer_becomes_candidates(identify_fish, model_server, url_suffix):
    candidates = await identify_fish(url=model_server.url + url_suffix)

    assert candidates == [SpeciesCandidate(species="Walleye", scientific_name="Sander vitreus", confidence=0.91)]


async def test_answer_without_a_fish_has_no_candidates(identify_fish, model_server):
    model_server.response = build_completion('{"is_fish": false, "candidates": []}')

    assert await identify_fish() == []


async def test_request_names_the_model(identify_fish, model_server):
    await identify_fish()

    assert model_server.body["model"] == "test-model"


async def test_prompt_names_the_known_species(identify_fish, model_server):
    await identify_fish()

    assert "Walleye (Sander vitreus)" in model_server.body["messages"][0]["content"][0]["text"]


async def test_photo_is_sent_at_1024_pixels(identify_fish, model_server):
    await identify_fish()

    data_url = model_server.body["messages"][0]["content"][1]["image_url"]["url"]
    assert decode_image(b64decode(data_url.removeprefix("data:image/jpeg;base64,"))).size == (1024, 512)


@pytest.mark.parametrize(("api_key", "expected_header"), [("test-key", "Bearer test-key"), (None, None)])
async def test_api_key_is_an_optional_bearer_token(identify_fish, model_server, api_key, expected_header):
    await identify_fish(api_key=api_key)

    assert model_server.headers.get("Authorization") == expected_header


async def test_timeout_is_a_failure(identify_fish, model_server):
    model_server.response = None

    with pytest.raises(ProviderError, match="no response within"):
        await identify_fish(timeout_seconds=0.3)


async def test_refused_connection_is_a_failure(identify_fish, closed_port):
    with pytest.raises(ProviderError, match="ConnectError"):
        await identify_fish(url=f"http://127.0.0.1:{closed_port}")


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (Response(status_code=503), "HTTP status 503"),
        (Response(build_completion(build_answer()).body[:40]), "Invalid JSON"),
        (Response("<html>Loading</html>"), "Invalid JSON"),
        (JSONResponse({"choices": []}), "choices"),
        (build_completion(None), "content"),
        (build_completion(build_answer()[:40], finish_reason="length"), "truncated"),
        (build_completion("It looks like a walleye."), "Invalid JSON"),
        (build_completion('{"candidates": []}'), "is_fish"),
        (build_completion('{"is_fish": true, "candidates": []}'), "candidates is empty"),
        (build_completion(build_answer(confidence_pct=101)), "confidence_pct"),
        (build_completion(build_answer(confidence_pct=0.91)), "confidence_pct"),
        (build_completion(build_answer(common_name=" ")), "common_name"),
        (build_completion(build_answer(common_name="Wall\0eye")), "common_name"),
    ],
)
async def test_unusable_response_is_a_failure(identify_fish, model_server, response, expected_message):
    model_server.response = response

    with pytest.raises(ProviderError, match=expected_message):
        await identify_fish()
