from tests.species.api import fetch_species, get_common_names


async def test_guest_reads_the_common_lake_fish(client):
    names = get_common_names(await fetch_species(client))

    assert set(names) >= {"Largemouth bass", "Walleye", "Northern pike", "Bluegill", "Channel catfish", "Lake trout"}


async def test_each_scientific_name_belongs_to_one_species(client):
    catalog = await fetch_species(client)

    assert len({species["scientificName"] for species in catalog}) == len(catalog)
