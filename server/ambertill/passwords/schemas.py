from typing import Annotated

from pydantic import Field

from ambertill.auth.one_time_tokens import OneTimeToken
from ambertill.models.mail import Language
from ambertill.schemas import Email, Password, RequestSchema


class ForgotPasswordRequest(RequestSchema):
    email: Email
    language: Language = Language.ENGLISH


class ResetPasswordRequest(RequestSchema):
    token: OneTimeToken
    password: Password


class ChangePasswordRequest(RequestSchema):
    current_password: Annotated[str, Field(min_length=1, max_length=128)]
    new_password: Password
