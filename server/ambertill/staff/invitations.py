"""The life cycle of an invitation's token."""

from datetime import timedelta

from sqlalchemy import exists, select, update

from ambertill.auth.context import Context
from ambertill.auth.one_time_tokens import generate_token, hash_token
from ambertill.dependencies import PublicContext, Resources
from ambertill.errors import ForbiddenError, InvalidFieldError
from ambertill.mail.outbox import delete_unsent_messages, queue_message
from ambertill.mail.rate_limits import RateLimit, enforce_rate_limit
from ambertill.models.accounts import User
from ambertill.models.brands import Brand
from ambertill.models.staff import StaffMember, StaffStatus
from ambertill.models.stores import Store
from ambertill.staff.invitation_mail import INVITATION_LIFETIME, build_invitation_content
from ambertill.staff.schemas import InvitationRead

SENDER_RATE_LIMIT = RateLimit("invitations per sender", 200, timedelta(days=1))
RECIPIENT_RATE_LIMIT = RateLimit("invitations per recipient", 5, timedelta(hours=1))


def build_mail_topic(staff_member: StaffMember) -> str:
    return f"invitation:{staff_member.id}"


async def clear_invitation(context: PublicContext, staff_member: StaffMember) -> None:
    staff_member.invitation_token_hash = None
    staff_member.invitation_expires_at = None
    await delete_unsent_messages(context, build_mail_topic(staff_member))


async def issue_invitation(context: Context, staff_member: StaffMember) -> None:
    """Replace the token of `staff_member`, and queue the e-mail that holds the new one."""
    await enforce_rate_limit(context, SENDER_RATE_LIMIT, str(context.caller.user_id))
    await enforce_rate_limit(context, RECIPIENT_RATE_LIMIT, str(staff_member.id))
    await clear_invitation(context, staff_member)

    token = generate_token()
    expires_at = context.now + INVITATION_LIFETIME
    staff_member.invitation_token_hash = hash_token(token)
    staff_member.invitation_expires_at = expires_at
    brand = await context.session.get_one(Brand, staff_member.brand_id)
    content = build_invitation_content(
        staff_member, brand_name=brand.name, inviter_name=context.caller.name, token=token
    )
    topic = build_mail_topic(staff_member)
    queue_message(
        context, content, recipient=staff_member.email, topic=topic, expires_at=expires_at
    )


async def lock_invited_staff_member(context: PublicContext, token: str) -> StaffMember:
    staff_member = await context.session.scalar(
        select(StaffMember)
        .where(
            StaffMember.invitation_token_hash == hash_token(token),
            StaffMember.invitation_expires_at > context.now,
        )
        .with_for_update()
    )
    if staff_member is None:
        raise InvalidFieldError("token", "invitation_invalid", "token is unknown, used or expired")
    return staff_member


async def preview_invitation(context: PublicContext, token: str) -> InvitationRead:
    staff_member = await lock_invited_staff_member(context, token)
    brand = await context.session.get_one(Brand, staff_member.brand_id)
    store_names = await context.session.scalars(
        select(Store.name)
        .where(Store.id.in_(staff_member.store_ids))
        .order_by(Store.created_at, Store.id)
    )
    has_account = await context.session.scalar(
        select(exists().where(User.email == staff_member.email))
    )
    return InvitationRead(
        brand_name=brand.name,
        store_names=list(store_names),
        email=staff_member.email,
        role=staff_member.role,
        has_account=bool(has_account),
    )


async def accept_invitation(context: Context, token: str) -> StaffMember:
    staff_member = await lock_invited_staff_member(context, token)
    if staff_member.email != context.caller.email:
        raise ForbiddenError("The caller's email is not the invited address")
    staff_member.user_id = context.caller.user_id
    staff_member.status = StaffStatus.ACTIVE
    await clear_invitation(context, staff_member)
    return staff_member


async def clear_expired_invitation_tokens(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            update(StaffMember)
            .where(
                StaffMember.invitation_token_hash.is_not(None),
                StaffMember.invitation_expires_at <= resources.clock(),
            )
            .values(invitation_token_hash=None)
        )
