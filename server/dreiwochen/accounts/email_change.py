from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from dreiwochen.accounts.codes import consume_code, send_code
from dreiwochen.accounts.models import EmailCode, LoginSession, User
from dreiwochen.accounts.sign_in import EmailInUseError
from dreiwochen.core.context import Context
from dreiwochen.core.errors import InvalidFieldError
from dreiwochen.core.identity import Identity
from dreiwochen.core.locale import Locale


def request_email_change(
    context: Context, user: Identity, email: str, locale: Locale, client_address: str
) -> None:
    """Behaves the same whether or not another account has the address."""
    with context.database.open_session(user) as session:
        if session.get_one(User, user.user_id).email == email:
            raise InvalidFieldError("email", "email_unchanged", "email must differ from the current address")
    send_code(context, email, "email_change", locale, client_address, user_id=user.user_id)


def confirm_email_change(context: Context, user: Identity, email: str, code: str) -> None:
    consume_code(context, email, "email_change", code, user.user_id)
    with context.database.open_service_session("app_auth") as session:
        session.execute(delete(EmailCode).where(EmailCode.user_id == user.user_id))
        session.execute(
            delete(LoginSession).where(
                LoginSession.user_id == user.user_id, LoginSession.id != user.session_id
            )
        )
        try:
            session.execute(
                update(User).where(User.id == user.user_id, User.deleted_at.is_(None)).values(email=email)
            )
        except IntegrityError as error:
            raise EmailInUseError("another account has this address") from error
