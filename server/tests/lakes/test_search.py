import pytest

from covewatch.lakes.schemas import Position
from covewatch.lakes.service import list_lakes
from tests.lakes.factories import create_lake

LAKE_NAMES = (
    "Heron Reservoir",
    "Lake Mendota",
    "Millinocket Lake",
    "Lac Mégantic",
    "Lake Coeur d'Alene",
    "Big Saint Germain Lake",
    "Lake of the Woods",
    "Loon Pond",
)


async def create_lakes(session, names):
    for name in names:
        await create_lake(session, name=name)


async def search_names(session, query):
    return [lake.name for lake in (await list_lakes(session, query=query)).items]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("h", "Heron Reservoir"),
        ("her", "Heron Reservoir"),
        ("heron res", "Heron Reservoir"),
        ("heron lake", "Heron Reservoir"),
        ("herron resevoir", "Heron Reservoir"),
        ("lake men", "Lake Mendota"),
        ("MENDOTA LAKE", "Lake Mendota"),
        ("mendotta", "Lake Mendota"),
        ("Milinocket", "Millinocket Lake"),
        ("meg", "Lac Mégantic"),
        ("HÉRON", "Heron Reservoir"),
        ("coeur d\N{RIGHT SINGLE QUOTATION MARK}alene", "Lake Coeur d'Alene"),
        ("germ", "Big Saint Germain Lake"),
        ("st. germain", "Big Saint Germain Lake"),
        ("lake of the w", "Lake of the Woods"),
        ("pond", "Loon Pond"),
        ("reserv", "Heron Reservoir"),
    ],
)
async def test_query_finds_only_the_intended_lake(session, query, expected_name):
    await create_lakes(session, LAKE_NAMES)

    assert await search_names(session, query) == [expected_name]


async def test_generic_word_alone_does_not_make_a_match(session):
    await create_lake(session, name="Lake Mendota")

    assert await search_names(session, "Lake Travis") == []


@pytest.mark.parametrize("query", ["%", "_", "m%a", "\\", "' OR 1=1 --"])
async def test_sql_syntax_in_a_query_is_plain_text(session, query):
    await create_lake(session, name="Lake Mendota")

    assert await search_names(session, query) == []


async def test_ranks_exact_then_prefix_then_fuzzy_matches(session):
    ranked_names = ["Trout Lake", "Trout Pond", "Troutdale Lake", "Little Trout Lake", "Troup Lake"]
    await create_lakes(session, ranked_names)

    assert await search_names(session, "trout lake") == ranked_names


async def test_fuzzy_match_follows_pages_of_prefix_matches(session):
    ranked_names = ["Trout Lake", "Troutdale Lake", "Troup Lake"]
    await create_lakes(session, ranked_names)

    first_page = await list_lakes(session, query="trout", page_size=1)
    second_page = await list_lakes(session, query="trout", page_size=1, cursor=first_page.next_cursor)
    third_page = await list_lakes(session, query="trout", page_size=1, cursor=second_page.next_cursor)

    assert [page.items[0].name for page in (first_page, second_page, third_page)] == ranked_names


async def test_orders_equal_matches_by_distance(session):
    far_lake = await create_lake(session, name="Mud Lake", lat=47.0, supported=True)
    near_lake = await create_lake(session, name="Mud Lake", lat=45.0)

    page = await list_lakes(session, query="mud", origin=Position(lat=45.5, lng=-90.0))

    assert [lake.id for lake in page.items] == [near_lake.id, far_lake.id]


async def test_ranks_a_better_match_above_a_nearer_one(session):
    await create_lake(session, name="Muddy Lake", lat=45.0)
    await create_lake(session, name="Mud Lake", lat=47.0)

    page = await list_lakes(session, query="mud", origin=Position(lat=45.0, lng=-90.0))

    assert [lake.name for lake in page.items] == ["Mud Lake", "Muddy Lake"]


async def test_finds_a_renamed_lake_by_its_new_name(session):
    lake = await create_lake(session, name="East Fork Lake")
    lake.name = "Harsha Lake"

    assert await search_names(session, "harsha") == ["Harsha Lake"]
