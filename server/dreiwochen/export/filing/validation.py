"""The checks of a form that depend on the fonts, on today's date or on several fields."""

from datetime import date

from dreiwochen.core.error_codes import FieldErrorCode
from dreiwochen.core.errors import InvalidFieldError
from dreiwochen.core.schemas import get_alias
from dreiwochen.export.filing.forms import ClaimForm, FilingForm, PregnancyNoticeForm
from dreiwochen.export.pdf.fonts import find_unsupported_characters


def validate_form(form: FilingForm, today: date) -> None:
    """Raise InvalidFieldError, with the field's JSON name, for the first value that cannot be printed."""
    for field_name, value in form:
        if isinstance(value, str) and (characters := find_unsupported_characters(value)):
            reason = f"contains U+{ord(characters[0]):04X}, which the font lacks"
            raise _create_error(field_name, "unsupported_character", reason)
    if form.received_date > today:
        raise _create_error("received_date", "date_in_future", "must not be after today")
    if isinstance(form, ClaimForm):
        _validate_claim(form, today)
    if isinstance(form, PregnancyNoticeForm):
        _validate_maternity_date(form)


def _validate_claim(form: ClaimForm, today: date) -> None:
    if form.dismissal_kind == "altered_terms" and form.is_accepted_under_reservation is None:
        raise _create_error("is_accepted_under_reservation", "required", "is required for altered_terms")
    if form.authority_rejection_date is None:
        return
    if form.authority_rejection_date > today:
        raise _create_error("authority_rejection_date", "date_in_future", "must not be after today")
    if form.authority_rejection_date < form.received_date:
        raise _create_error("authority_rejection_date", "before_receipt", "must not precede received_date")


def _validate_maternity_date(form: PregnancyNoticeForm) -> None:
    """maternity_status describes the day of receipt, so a due date is free but a past event is not."""
    if (
        form.maternity_status != "pregnant"
        and form.maternity_date
        and form.maternity_date > form.received_date
    ):
        raise _create_error("maternity_date", "after_receipt", "must not be after received_date")


def _create_error(field_name: str, field_code: FieldErrorCode, reason: str) -> InvalidFieldError:
    return InvalidFieldError(get_alias(field_name), field_code, f"{field_name} {reason}")
