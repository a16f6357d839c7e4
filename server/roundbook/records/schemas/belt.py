from pydantic import Field

from roundbook.schema import ApiModel, CatalogKey, LocalDate, Name, Notes, OptionalName


class Belt(ApiModel):
    """One promotion: a new rank, or a stripe or degree on the rank already held."""

    art: CatalogKey
    rank_system: CatalogKey
    rank: Name = Field(description="A key in the rank system, or the name of a custom rank.")
    custom_color: CatalogKey | None
    stripe_count: int = Field(ge=0, le=12)
    awarded_at: LocalDate
    instructor: OptionalName
    academy: OptionalName
    note: Notes
