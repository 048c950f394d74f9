from fastapi import APIRouter, BackgroundTasks, Request, Response

from ambertill.auth.context import ContextDep
from ambertill.dependencies import PublicContextDep, get_client_address
from ambertill.errors import InvalidFieldError
from ambertill.exception_handlers import build_error_response
from ambertill.mail.outbox import send_due_messages
from ambertill.passwords import service
from ambertill.passwords.schemas import (
    ChangePasswordRequest,
    ForgotPasswordRequest,
    ResetPasswordRequest,
)

router = APIRouter(prefix="/auth", tags=["passwords"])


@router.post("/forgot-password", status_code=204)
async def request_password_reset(
    context: PublicContextDep,
    request: Request,
    background_tasks: BackgroundTasks,
    body: ForgotPasswordRequest,
) -> None:
    await service.request_password_reset(context, body, get_client_address(request))
    background_tasks.add_task(send_due_messages, context.resources)


@router.post("/reset-password", status_code=204)
async def reset_password(context: PublicContextDep, body: ResetPasswordRequest) -> None:
    await service.reset_password(context, body)


@router.post("/change-password", status_code=204)
async def change_password(
    context: ContextDep, request: Request, body: ChangePasswordRequest
) -> Response:
    if await service.change_password(context, body, get_client_address(request)):
        return Response(status_code=204)
    # Returned and not raised, so that the transaction commits the recorded failure.
    error = InvalidFieldError("currentPassword", "wrong_password", "currentPassword is wrong")
    return build_error_response(error)
