from fastapi import APIRouter, Request, Response

from ambertill.auth import service
from ambertill.auth.context import ContextDep
from ambertill.auth.schemas import AccountRead, SignInRequest, SignUpRequest, TokenRead
from ambertill.auth.sessions import end_session
from ambertill.dependencies import PublicContextDep, get_client_address
from ambertill.errors import UnauthorizedError
from ambertill.exception_handlers import build_error_response

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(context: PublicContextDep, body: SignUpRequest) -> TokenRead:
    return TokenRead(access_token=await service.sign_up(context, body))


@router.post("/login", response_model=TokenRead)
async def sign_in(
    context: PublicContextDep, request: Request, body: SignInRequest
) -> TokenRead | Response:
    client_address = get_client_address(request)
    async with context.resources.sign_in_semaphore:
        token = await service.sign_in(context, body, client_address)
    if token is None:
        # Returned and not raised, so that the transaction commits the recorded failure.
        error = UnauthorizedError("invalid_credentials", "email or password is wrong")
        return build_error_response(error)
    return TokenRead(access_token=token)


@router.post("/logout", status_code=204)
async def sign_out(context: ContextDep) -> None:
    await end_session(context, context.caller.session_id)


@router.get("/me")
async def get_account(context: ContextDep) -> AccountRead:
    return await service.get_account(context)
