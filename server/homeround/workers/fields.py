"""Validated contact details."""

from typing import Annotated

import phonenumbers
from email_validator import validate_email
from pydantic import AfterValidator

from homeround.core.fields import ShortText, ShortTextOrEmpty

DEFAULT_PHONE_REGION = "GB"


def _normalise_email(email: str) -> str:
    # `test_environment` admits the reserved .test domain and disables DNS lookups.
    validate_email(email, test_environment=True, allow_smtputf8=False)
    return email.lower()


def _convert_empty_to_none(text: str | None) -> str | None:
    return text or None


def is_complete_phone_number(text: str) -> bool:
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        return False
    # `is_possible_number` would also accept a number that lacks its area code.
    result = phonenumbers.is_possible_number_with_reason(number)
    return result == phonenumbers.ValidationResult.IS_POSSIBLE


def _validate_phone_number(text: str | None) -> str | None:
    if text and not is_complete_phone_number(text):
        raise ValueError(
            "must be a full UK phone number, or an international one that starts with +"
        )
    return text


EmailAddress = Annotated[ShortText, AfterValidator(_normalise_email)]
OptionalText = Annotated[ShortTextOrEmpty | None, AfterValidator(_convert_empty_to_none)]
# Stored as typed, with its spaces, brackets and extension.
OptionalPhoneNumber = Annotated[OptionalText, AfterValidator(_validate_phone_number)]
