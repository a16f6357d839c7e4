"""Field types that several record schemas share."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field


class Discipline(StrEnum):
    BJJ = "bjj"
    MMA = "mma"
    MUAY_THAI = "muay_thai"
    BOXING = "boxing"
    WRESTLING = "wrestling"
    STRENGTH = "strength"
    RUNNING = "running"
    CYCLING = "cycling"
    SWIMMING = "swimming"
    MOBILITY = "mobility"
    TEAM_SPORT = "team_sport"
    OTHER = "other"


class Attire(StrEnum):
    GI = "gi"
    NO_GI = "no_gi"


HeartRate = Annotated[int, Field(ge=20, le=250)]
DurationSec = Annotated[int, Field(ge=1, le=86_400)]
DistanceM = Annotated[float, Field(gt=0, le=2_000_000)]
BodyWeightKg = Annotated[float, Field(ge=15, le=300)]
