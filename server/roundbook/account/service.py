"""Deletes everything that belongs to one user."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from roundbook.auth.authentication import lock_user
from roundbook.auth.models import SignInCode, User
from roundbook.gyms.memberships import end_own_membership


def delete_user_rows(session: Session, user_id: UUID) -> None:
    # Sign-in locks the code before the user. The same order here prevents a deadlock.
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    session.execute(delete(SignInCode).where(SignInCode.email == email))
    # Waits for a push in progress. A later push finds no user and writes nothing.
    user = lock_user(session, user_id)
    end_own_membership(session, user_id)
    # Every other table with user data references `users` with ON DELETE CASCADE.
    session.delete(user)
