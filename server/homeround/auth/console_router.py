"""Console sessions, whose refresh token is in a cookie that scripts cannot read."""

from typing import Annotated

from fastapi import APIRouter, Cookie, Request, Response, status

from homeround.auth import sessions
from homeround.auth.client_addresses import ClientAddress
from homeround.auth.schemas import AccessTokenResponse, ActivityReport, SignInRequest, TokenPair
from homeround.core.dependencies import AppResources, Resources

COOKIE_NAME = "homeround_refresh_token"
COOKIE_PATH = "/auth/console"

RefreshCookie = Annotated[str, Cookie(alias=COOKIE_NAME, include_in_schema=False)]

router = APIRouter(prefix="/console")


@router.post("/sign-in")
async def sign_in_to_console(
    body: SignInRequest,
    client_address: ClientAddress,
    request: Request,
    response: Response,
    resources: AppResources,
) -> AccessTokenResponse:
    tokens = await sessions.start_session(resources, body, client_address, is_console=True)
    return _set_refresh_cookie(tokens, request, response, resources)


@router.post("/refresh")
async def refresh_console_session(
    request: Request,
    response: Response,
    resources: AppResources,
    body: ActivityReport | None = None,
    refresh_token: RefreshCookie = "",
) -> AccessTokenResponse:
    tokens = await sessions.refresh_session(
        resources, refresh_token, body or ActivityReport(), is_console=True
    )
    return _set_refresh_cookie(tokens, request, response, resources)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out_of_console(
    response: Response, resources: AppResources, refresh_token: RefreshCookie = ""
) -> None:
    await sessions.end_session(resources, refresh_token)
    response.delete_cookie(COOKIE_NAME, path=COOKIE_PATH, httponly=True, samesite="strict")


def _set_refresh_cookie(
    tokens: TokenPair, request: Request, response: Response, resources: Resources
) -> AccessTokenResponse:
    # Behind a TLS proxy, the scheme of the request itself can be http.
    urls = (str(request.url), request.headers.get("origin"), resources.settings.public_url)
    response.set_cookie(
        COOKIE_NAME,
        tokens.refresh_token,
        path=COOKIE_PATH,
        httponly=True,
        samesite="strict",
        secure=any(url and url.startswith("https:") for url in urls),
    )
    return AccessTokenResponse(access_token=tokens.access_token)
