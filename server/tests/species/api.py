async def fetch_species(client):
    return (await client.get("/v1/species")).raise_for_status().json()["items"]


async def fetch_species_ids(client, *common_names):
    ids_by_name = {species["commonName"]: species["id"] for species in await fetch_species(client)}
    return [ids_by_name[name] for name in common_names]


def get_common_names(species_list):
    return [species["commonName"] for species in species_list]
