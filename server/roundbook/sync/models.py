from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from roundbook.auth.models import User
from roundbook.database import Base


class RecordVersion(Base):
    """The sync state of one record. It outlives the record's content as a tombstone."""

    __tablename__ = "record_versions"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    # Milliseconds since the Unix epoch, stamped by the phone.
    updated_at: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger)
    # Lets a page be cut to size before its content is read.
    size_bytes: Mapped[int]
