from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from roundbook.schema import ApiModel

EmailAddress = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: EmailAddress


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class Credentials(ApiModel):
    token: str
    user_id: UUID
    email: str
