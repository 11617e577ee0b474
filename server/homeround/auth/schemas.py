from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from homeround.core.fields import Instant, ShortText
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.workers.enums import Role

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

# Not checked for syntax: an address that is malformed is merely one that matches no account.
EmailLookup = Annotated[ShortText, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]
Token = Annotated[str, StringConstraints(max_length=1000)]


class SignInRequest(RequestModel):
    email: EmailLookup
    password: Password


class ActivityReport(RequestModel):
    """`last_activity_at` is the user's last touch or key press, in server time."""

    last_activity_at: Instant | None = None


class RefreshRequest(ActivityReport):
    refresh_token: Token


class AccessTokenResponse(ResponseModel):
    access_token: str


class TokenPair(AccessTokenResponse):
    refresh_token: str


class PasswordResetRequest(RequestModel):
    email: EmailLookup


class AuthOptions(ResponseModel):
    """With no mail server, only the office can issue a password link."""

    is_mail_configured: bool


class PasswordTokenRequest(RequestModel):
    token: Token


class PasswordTokenDetails(ResponseModel):
    email: str
    role: Role
    organisation_name: str
    min_password_length: int = MIN_PASSWORD_LENGTH


class SetPasswordRequest(PasswordTokenRequest):
    password: NewPassword


class ChangePasswordRequest(RequestModel):
    current_password: Password
    new_password: NewPassword
