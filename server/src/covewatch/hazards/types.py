"""Apart from `models.py`, so that the command line can list the types without loading SQLAlchemy."""

from enum import StrEnum


class HazardType(StrEnum):
    STUMP = "stump"
    ROCK = "rock"
    SHALLOW = "shallow"
    DEBRIS = "debris"
    OTHER = "other"
