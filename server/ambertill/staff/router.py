from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from ambertill.auth.context import ContextDep
from ambertill.dependencies import PublicContextDep
from ambertill.mail.outbox import send_due_messages
from ambertill.schemas import Collection
from ambertill.staff import invitations, service
from ambertill.staff.schemas import (
    InvitationCreate,
    InvitationRead,
    InvitationTokenRequest,
    StaffMemberRead,
    StaffMemberUpdate,
)

router = APIRouter(tags=["staff"])


@router.get("/brands/{brand_id}/staff")
async def list_staff(context: ContextDep, brand_id: UUID) -> Collection[StaffMemberRead]:
    return Collection(items=await service.list_staff(context, brand_id))


@router.post("/staff/invite", status_code=201)
async def invite_staff_member(
    context: ContextDep, background_tasks: BackgroundTasks, body: InvitationCreate
) -> StaffMemberRead:
    staff_member = await service.invite_staff_member(context, body)
    background_tasks.add_task(send_due_messages, context.resources)
    return StaffMemberRead.model_validate(staff_member)


@router.post("/staff/{staff_id}/resend")
async def resend_invitation(
    context: ContextDep, background_tasks: BackgroundTasks, staff_id: UUID
) -> StaffMemberRead:
    staff_member = await service.resend_invitation(context, staff_id)
    background_tasks.add_task(send_due_messages, context.resources)
    return StaffMemberRead.model_validate(staff_member)


# A POST, to keep the token out of URLs and proxy logs.
@router.post("/staff/preview-invitation")
async def preview_invitation(
    context: PublicContextDep, body: InvitationTokenRequest
) -> InvitationRead:
    return await invitations.preview_invitation(context, body.token)


@router.post("/staff/accept")
async def accept_invitation(context: ContextDep, body: InvitationTokenRequest) -> StaffMemberRead:
    staff_member = await invitations.accept_invitation(context, body.token)
    return service.build_staff_member_read(staff_member, context.caller.name)


@router.patch("/staff/{staff_id}")
async def update_staff_member(
    context: ContextDep, staff_id: UUID, body: StaffMemberUpdate
) -> StaffMemberRead:
    staff_member = await service.update_staff_member(context, staff_id, body)
    return await service.load_staff_member_read(context, staff_member)


@router.post("/staff/{staff_id}/revoke")
async def revoke_staff_member(context: ContextDep, staff_id: UUID) -> StaffMemberRead:
    staff_member = await service.revoke_staff_member(context, staff_id)
    return await service.load_staff_member_read(context, staff_member)
