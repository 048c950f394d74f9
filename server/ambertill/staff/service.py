from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from ambertill.auth.caller import Membership
from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.brands.service import mark_catalog_changed
from ambertill.errors import ConflictError, InvalidFieldError
from ambertill.models.accounts import User, UserSession
from ambertill.models.staff import Role, StaffMember, StaffStatus
from ambertill.staff.invitations import clear_invitation, issue_invitation
from ambertill.staff.schemas import InvitationCreate, StaffMemberRead, StaffMemberUpdate


def build_staff_member_read(staff_member: StaffMember, name: str | None) -> StaffMemberRead:
    return StaffMemberRead.model_validate(staff_member).model_copy(update={"name": name})


async def load_staff_member_read(context: Context, staff_member: StaffMember) -> StaffMemberRead:
    name = await context.session.scalar(select(User.name).where(User.id == staff_member.user_id))
    return build_staff_member_read(staff_member, name)


async def list_staff(context: Context, brand_id: UUID) -> list[StaffMemberRead]:
    """Return the brand's staff: the owner first, then by name."""
    context.caller.authorize_brand(brand_id, Permission.MANAGE_BRAND)
    rows = await context.session.execute(
        select(StaffMember, User.name)
        .outerjoin(User)
        .where(StaffMember.brand_id == brand_id)
        .order_by(
            StaffMember.role != Role.OWNER,
            func.lower(func.coalesce(User.name, StaffMember.email)),
            StaffMember.id,
        )
    )
    return [build_staff_member_read(staff_member, name) for staff_member, name in rows]


def authorize_store_ids(membership: Membership, store_ids: list[UUID]) -> list[UUID]:
    """Return `store_ids` without duplicates, after checking that each is in the brand."""
    for store_id in store_ids:
        membership.require_store(store_id)
    return list(dict.fromkeys(store_ids))


async def invite_staff_member(context: Context, body: InvitationCreate) -> StaffMember:
    """Invite a new address, or a revoked one again."""
    membership = context.caller.authorize_brand(body.brand_id, Permission.MANAGE_BRAND)
    values = {
        "user_id": None,
        "role": body.role,
        "store_ids": authorize_store_ids(membership, body.store_ids),
        "can_see_profit": body.can_see_profit and body.role is Role.MANAGER,
        "status": StaffStatus.INVITED,
        "invitation_language": body.language,
    }
    staff_member: StaffMember | None = await context.session.scalar(
        insert(StaffMember)
        .values(brand_id=body.brand_id, email=body.email, created_at=context.now, **values)
        .on_conflict_do_update(
            index_elements=[StaffMember.brand_id, StaffMember.email],
            set_=values,
            where=StaffMember.status == StaffStatus.REVOKED,
        )
        .returning(StaffMember)
    )
    if staff_member is None:
        raise InvalidFieldError("email", "already_staff", "email is already invited or active")
    await issue_invitation(context, staff_member)
    return staff_member


async def lock_staff_member(context: Context, staff_id: UUID) -> tuple[StaffMember, Membership]:
    """Load a staff member for the owner to change."""
    staff_member, membership = await context.get_authorized(
        StaffMember, staff_id, Permission.MANAGE_BRAND
    )
    if staff_member.role is Role.OWNER:
        raise ConflictError("owner_immutable", "The owner cannot be changed or revoked")
    await context.lock(staff_member)
    return staff_member, membership


async def resend_invitation(context: Context, staff_id: UUID) -> StaffMember:
    staff_member, _ = await lock_staff_member(context, staff_id)
    if staff_member.status is not StaffStatus.INVITED:
        message = f"Staff member {staff_id} has the status {staff_member.status}, not invited"
        raise ConflictError("invitation_not_pending", message)
    await issue_invitation(context, staff_member)
    return staff_member


async def update_staff_member(
    context: Context, staff_id: UUID, body: StaffMemberUpdate
) -> StaffMember:
    staff_member, membership = await lock_staff_member(context, staff_id)
    if staff_member.status is StaffStatus.REVOKED:
        raise ConflictError("staff_revoked", f"Staff member {staff_id} is revoked")
    body.apply_to(staff_member, exclude={"store_ids"})
    if body.store_ids:
        staff_member.store_ids = authorize_store_ids(membership, body.store_ids)
    if staff_member.role is not Role.MANAGER:
        staff_member.can_see_profit = False
    # The staff member's devices refetch their role and stores on the next poll.
    await mark_catalog_changed(context.session, staff_member.brand_id)
    return staff_member


async def revoke_staff_member(context: Context, staff_id: UUID) -> StaffMember:
    """Revoke access or an invitation. A user who is left with no brand is also signed out."""
    staff_member, _ = await lock_staff_member(context, staff_id)
    was_active = staff_member.status is StaffStatus.ACTIVE
    staff_member.status = StaffStatus.REVOKED
    await clear_invitation(context, staff_member)
    await context.session.flush()
    if was_active:
        has_other_brand = exists().where(
            StaffMember.user_id == staff_member.user_id, StaffMember.status == StaffStatus.ACTIVE
        )
        await context.session.execute(
            delete(UserSession).where(UserSession.user_id == staff_member.user_id, ~has_other_brand)
        )
    return staff_member
