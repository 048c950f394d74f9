from ambertill.auth.one_time_tokens import OneTimeToken
from ambertill.models.mail import Language
from ambertill.schemas import CurrentPassword, Email, Password, RequestSchema


class ForgotPasswordRequest(RequestSchema):
    email: Email
    language: Language = Language.ENGLISH


class ResetPasswordRequest(RequestSchema):
    token: OneTimeToken
    password: Password


class ChangePasswordRequest(RequestSchema):
    current_password: CurrentPassword
    new_password: Password
