from fastapi import APIRouter

from roundbook.account.service import delete_user_rows
from roundbook.auth.authentication import ClaimsDependency
from roundbook.database import DatabaseDependency

router = APIRouter(prefix="/account", tags=["account"])


@router.delete("", status_code=204)
def delete_account(claims: ClaimsDependency, database: DatabaseDependency) -> None:
    """Deletes the account in one transaction. Its tokens then get 401 `account_deleted`."""
    with database.begin() as session:
        delete_user_rows(session, claims.user_id)
