from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from ambertill.auth.context import Context
from ambertill.auth.hashing import hash_password, verify_password
from ambertill.auth.one_time_tokens import generate_token, hash_token
from ambertill.auth.throttling import (
    check_sign_in_allowed,
    clear_sign_in_failures,
    record_sign_in_failure,
)
from ambertill.dependencies import PublicContext, Resources
from ambertill.errors import InvalidFieldError
from ambertill.mail.outbox import delete_unsent_messages, queue_message
from ambertill.mail.rate_limits import RateLimit, enforce_rate_limit
from ambertill.models.accounts import PasswordReset, User, UserSession
from ambertill.passwords.reset_mail import RESET_LIFETIME, build_reset_content
from ambertill.passwords.schemas import (
    ChangePasswordRequest,
    ForgotPasswordRequest,
    ResetPasswordRequest,
)

CLIENT_RATE_LIMIT = RateLimit("resets per client address", 30, timedelta(hours=1))
EMAIL_RATE_LIMIT = RateLimit("resets per email", 5, timedelta(hours=1))


def build_mail_topic(user: User) -> str:
    return f"password-reset:{user.id}"


async def request_password_reset(
    context: PublicContext, body: ForgotPasswordRequest, client_address: str
) -> None:
    """Queue a reset e-mail if the account exists. The limits count unknown addresses too."""
    await enforce_rate_limit(context, CLIENT_RATE_LIMIT, client_address)
    await enforce_rate_limit(context, EMAIL_RATE_LIMIT, body.email)
    user = await context.session.scalar(select(User).where(User.email == body.email))
    if user is None:
        return

    # Earlier tokens stay valid: anyone can request a reset, and must not cancel the user's own.
    token = generate_token()
    expires_at = context.now + RESET_LIFETIME
    context.session.add(
        PasswordReset(user_id=user.id, token_hash=hash_token(token), expires_at=expires_at)
    )
    content = build_reset_content(body.language, token)
    topic = build_mail_topic(user)
    queue_message(context, content, recipient=user.email, topic=topic, expires_at=expires_at)


async def replace_password(
    context: PublicContext, user: User, password: str, kept_session_id: UUID | None = None
) -> None:
    """Set the password of a locked `user`, and end its reset tokens and other sessions."""
    user.password_hash = await hash_password(password)
    await context.session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    await context.session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.id != kept_session_id)
    )
    await delete_unsent_messages(context, build_mail_topic(user))
    await clear_sign_in_failures(context, user.email)


async def reset_password(context: PublicContext, body: ResetPasswordRequest) -> None:
    select_user_id = select(PasswordReset.user_id).where(
        PasswordReset.token_hash == hash_token(body.token), PasswordReset.expires_at > context.now
    )
    user = await context.session.scalar(
        select(User).where(User.id.in_(select_user_id)).with_for_update(key_share=True)
    )
    # Read again after the lock, since a concurrent request may have used the token.
    if user is None or await context.session.scalar(select_user_id) is None:
        raise InvalidFieldError("token", "reset_code_invalid", "token is unknown, used or expired")
    await replace_password(context, user, body.password)


async def change_password(
    context: Context, body: ChangePasswordRequest, client_address: str
) -> bool:
    """Change the password, or record a failed sign-in and return False."""
    caller = context.caller
    await check_sign_in_allowed(context, caller.email, client_address)
    user = await context.session.get_one(User, caller.user_id, with_for_update={"key_share": True})
    if not await verify_password(user.password_hash, body.current_password):
        record_sign_in_failure(context, caller.email, client_address)
        return False
    await replace_password(context, user, body.new_password, kept_session_id=caller.session_id)
    return True


async def delete_expired_password_resets(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(PasswordReset).where(PasswordReset.expires_at <= resources.clock())
        )
