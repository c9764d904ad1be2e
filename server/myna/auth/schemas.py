import re
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from myna.languages import InterfaceLanguage
from myna.schemas import Schema
from myna.users.schemas import UserRead


def _remove_separators(code: str) -> str:
    return re.sub(r"[\s-]", "", code)


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class SignInRequest(Schema):
    ui_language: InterfaceLanguage = InterfaceLanguage.EN
    """The language of the email, and of the account if this request creates it."""


class SignInCodeCreate(SignInRequest):
    email: EmailAddress


class EmailSignIn(SignInRequest):
    email: EmailAddress
    code: Annotated[str, Field(max_length=32), AfterValidator(_remove_separators)]


class GoogleSignIn(SignInRequest):
    id_token: str = Field(max_length=8192)


class SessionRead(Schema):
    token: str
    user: UserRead
