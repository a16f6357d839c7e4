from typing import TYPE_CHECKING, Annotated, Literal, Union
from uuid import UUID

from pydantic import Field, create_model

from roundbook.records.registry import RECORD_TYPES
from roundbook.schema import ApiModel

MAX_BATCH_RECORDS = 500
MAX_SAFE_INTEGER = 2**53 - 1


class RecordEnvelope(ApiModel):
    type: str
    id: UUID
    updated_at: int = Field(ge=0, le=MAX_SAFE_INTEGER, description="Unix time in milliseconds.")
    data: ApiModel | None


ENVELOPE_MODELS: dict[str, type[RecordEnvelope]] = {
    name: create_model(
        f"{record_type.schema.__name__}Record",
        __base__=RecordEnvelope,
        type=Literal[name],
        data=record_type.schema | None,
    )
    for name, record_type in RECORD_TYPES.items()
}

# The union is built from the registry, which a type checker cannot evaluate.
if TYPE_CHECKING:
    SyncRecord = RecordEnvelope
else:
    SyncRecord = Annotated[Union[*ENVELOPE_MODELS.values()], Field(discriminator="type")]


class PushRequest(ApiModel):
    writes: list[SyncRecord] = Field(max_length=MAX_BATCH_RECORDS)


class WriteResult(ApiModel):
    type: str
    id: UUID
    status: Literal["applied", "stale"]
    current: SyncRecord | None = Field(None, description="The stored record, when stale.")


class PushResponse(ApiModel):
    results: list[WriteResult]


class PullResponse(ApiModel):
    changes: list[SyncRecord]
    cursor: int
    has_more: bool
