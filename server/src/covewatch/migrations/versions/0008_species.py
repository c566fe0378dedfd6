"""Create the catalogue of common North American lake fish."""

from uuid import UUID, uuid5

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

# An id is derived from the common name, so that a species has the same id in every database.
SPECIES_ID_NAMESPACE = UUID("3b8d6c52-0f1e-4a77-9c35-a41e7d92b608")

SCIENTIFIC_NAMES_BY_COMMON_NAME = {
    # Black basses and sunfishes
    "Largemouth bass": "Micropterus nigricans",
    "Florida bass": "Micropterus salmoides",
    "Smallmouth bass": "Micropterus dolomieu",
    "Spotted bass": "Micropterus punctulatus",
    "Alabama bass": "Micropterus henshalli",
    "Guadalupe bass": "Micropterus treculii",
    "Rock bass": "Ambloplites rupestris",
    "Black crappie": "Pomoxis nigromaculatus",
    "White crappie": "Pomoxis annularis",
    "Bluegill": "Lepomis macrochirus",
    "Pumpkinseed": "Lepomis gibbosus",
    "Redear sunfish": "Lepomis microlophus",
    "Redbreast sunfish": "Lepomis auritus",
    "Green sunfish": "Lepomis cyanellus",
    "Longear sunfish": "Lepomis megalotis",
    "Warmouth": "Lepomis gulosus",
    # Temperate basses
    "Striped bass": "Morone saxatilis",
    "White bass": "Morone chrysops",
    "Hybrid striped bass": "Morone chrysops x Morone saxatilis",
    "Yellow bass": "Morone mississippiensis",
    "White perch": "Morone americana",
    # Perches
    "Walleye": "Sander vitreus",
    "Sauger": "Sander canadensis",
    "Saugeye": "Sander vitreus x Sander canadensis",
    "Yellow perch": "Perca flavescens",
    # Pikes
    "Northern pike": "Esox lucius",
    "Muskellunge": "Esox masquinongy",
    "Tiger muskellunge": "Esox masquinongy x Esox lucius",
    "Chain pickerel": "Esox niger",
    # Catfishes
    "Channel catfish": "Ictalurus punctatus",
    "Blue catfish": "Ictalurus furcatus",
    "Flathead catfish": "Pylodictis olivaris",
    "White catfish": "Ameiurus catus",
    "Black bullhead": "Ameiurus melas",
    "Brown bullhead": "Ameiurus nebulosus",
    "Yellow bullhead": "Ameiurus natalis",
    # Trouts, salmons and whitefishes
    "Rainbow trout": "Oncorhynchus mykiss",
    "Coastal cutthroat trout": "Oncorhynchus clarkii",
    "Westslope cutthroat trout": "Oncorhynchus lewisi",
    "Lahontan cutthroat trout": "Oncorhynchus henshawi",
    "Rocky Mountain cutthroat trout": "Oncorhynchus virginalis",
    "Brown trout": "Salmo trutta",
    "Brook trout": "Salvelinus fontinalis",
    "Lake trout": "Salvelinus namaycush",
    "Bull trout": "Salvelinus confluentus",
    "Splake": "Salvelinus namaycush x Salvelinus fontinalis",
    "Tiger trout": "Salmo trutta x Salvelinus fontinalis",
    "Arctic char": "Salvelinus alpinus",
    "Arctic grayling": "Thymallus arcticus",
    "Atlantic salmon": "Salmo salar",
    "Chinook salmon": "Oncorhynchus tshawytscha",
    "Coho salmon": "Oncorhynchus kisutch",
    "Kokanee": "Oncorhynchus nerka",
    "Lake whitefish": "Coregonus clupeaformis",
    "Mountain whitefish": "Prosopium williamsoni",
    "Cisco": "Coregonus artedi",
    # Carps, minnows and suckers
    "Common carp": "Cyprinus carpio",
    "Grass carp": "Ctenopharyngodon idella",
    "Golden shiner": "Notemigonus crysoleucas",
    "Northern pikeminnow": "Ptychocheilus oregonensis",
    "Bigmouth buffalo": "Ictiobus cyprinellus",
    "Smallmouth buffalo": "Ictiobus bubalus",
    "White sucker": "Catostomus commersonii",
    "Shorthead redhorse": "Moxostoma macrolepidotum",
    # Gars
    "Alligator gar": "Atractosteus spatula",
    "Longnose gar": "Lepisosteus osseus",
    "Shortnose gar": "Lepisosteus platostomus",
    "Spotted gar": "Lepisosteus oculatus",
    # Other families
    "Alewife": "Alosa pseudoharengus",
    "American eel": "Anguilla rostrata",
    "Blue tilapia": "Oreochromis aureus",
    "Bowfin": "Amia calva",
    "Burbot": "Lota lota",
    "Butterfly peacock bass": "Cichla ocellaris",
    "Freshwater drum": "Aplodinotus grunniens",
    "Gizzard shad": "Dorosoma cepedianum",
    "Goldeye": "Hiodon alosoides",
    "Lake sturgeon": "Acipenser fulvescens",
    "Northern snakehead": "Channa argus",
    "Paddlefish": "Polyodon spathula",
    "Rainbow smelt": "Osmerus mordax",
    "Threadfin shad": "Dorosoma petenense",
}


def upgrade() -> None:
    table = op.create_table(
        "fish_species",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("common_name", sa.Text, nullable=False, unique=True),
        sa.Column("scientific_name", sa.Text, nullable=False),
    )
    rows = [
        {"id": uuid5(SPECIES_ID_NAMESPACE, common_name), "common_name": common_name, "scientific_name": scientific_name}
        for common_name, scientific_name in SCIENTIFIC_NAMES_BY_COMMON_NAME.items()
    ]
    op.bulk_insert(table, rows)


def downgrade() -> None:
    op.drop_table("fish_species")
