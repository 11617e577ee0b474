from fastapi import APIRouter, status

from homeround.auth import password_changes, password_links, sessions
from homeround.auth.client_addresses import ClientAddress
from homeround.auth.console_router import router as console_router
from homeround.auth.dependencies import Claims
from homeround.auth.schemas import (
    AuthOptions,
    ChangePasswordRequest,
    PasswordResetRequest,
    PasswordTokenDetails,
    PasswordTokenRequest,
    RefreshRequest,
    SetPasswordRequest,
    SignInRequest,
    TokenPair,
)
from homeround.core.dependencies import AppResources

router = APIRouter(prefix="/auth", tags=["auth"])
router.include_router(console_router)


@router.post("/sign-in")
async def sign_in(
    body: SignInRequest, client_address: ClientAddress, resources: AppResources
) -> TokenPair:
    return await sessions.start_session(resources, body, client_address)


@router.post("/refresh")
async def refresh_session(body: RefreshRequest, resources: AppResources) -> TokenPair:
    return await sessions.refresh_session(resources, body.refresh_token, body)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(body: RefreshRequest, resources: AppResources) -> None:
    await sessions.end_session(resources, body.refresh_token)


@router.get("/options")
async def get_auth_options(resources: AppResources) -> AuthOptions:
    return AuthOptions(is_mail_configured=password_links.is_mail_configured(resources))


@router.post("/request-password-reset")
async def request_password_reset(
    body: PasswordResetRequest, resources: AppResources
) -> AuthOptions:
    await password_links.request_password_reset(resources, body.email)
    return await get_auth_options(resources)


@router.post("/check-password-token")
async def check_password_token(
    body: PasswordTokenRequest, resources: AppResources
) -> PasswordTokenDetails:
    return await password_changes.get_token_details(resources, body.token)


@router.post("/set-password", status_code=status.HTTP_204_NO_CONTENT)
async def set_password(body: SetPasswordRequest, resources: AppResources) -> None:
    await password_changes.set_password(resources, body.token, body.password)


@router.post("/change-password", status_code=status.HTTP_204_NO_CONTENT)
async def change_password(
    body: ChangePasswordRequest,
    claims: Claims,
    client_address: ClientAddress,
    resources: AppResources,
) -> None:
    await password_changes.change_password(resources, claims, body, client_address)
