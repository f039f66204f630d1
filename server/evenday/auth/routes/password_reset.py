from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from evenday.auth import password_reset
from evenday.auth.notice import Notice
from evenday.auth.rate_limits import RESET_MAIL_PER_ACCOUNT, RESET_PER_ADDRESS
from evenday.auth.schemas import ForgotPasswordRequest, ResetPasswordRequest
from evenday.auth.service import find_user_by_email
from evenday.auth.tasks import send_reset_mail
from evenday.core.database import DatabaseSession
from evenday.core.rate_limits import ClientAddress, enforce_rate_limit
from evenday.core.schemas import Text
from evenday.core.settings import get_settings
from evenday.jobs.service import enqueue_job

LANDING_PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}
WRONG_DEVICE_HINT = "Nothing opens? Open the e-mail on the phone where you use Evenday."


async def limit_reset_requests(address: ClientAddress) -> None:
    await enforce_rate_limit(RESET_PER_ADDRESS, address)


public_router = APIRouter()


@public_router.post("/auth/forgot", status_code=204, dependencies=[Depends(limit_reset_requests)])
async def request_password_reset(request: ForgotPasswordRequest, database: DatabaseSession) -> None:
    """Answers alike whether or not `email` has an account."""
    await enforce_rate_limit(RESET_MAIL_PER_ACCOUNT, request.email)
    if user := await find_user_by_email(database, request.email):
        await enqueue_job(database, send_reset_mail, user.id)
    await database.commit()


@public_router.post("/auth/reset", status_code=204, dependencies=[Depends(limit_reset_requests)])
async def reset_password(
    request: ResetPasswordRequest, database: DatabaseSession, address: ClientAddress
) -> None:
    """Signs out every device. An unknown, used or expired token gets `invalid_reset_token`."""
    await password_reset.reset_password(database, request.token, request.password, address)


@public_router.get("/reset-password", include_in_schema=False)
async def show_reset_landing_page(database: DatabaseSession, token: Text = "") -> HTMLResponse:
    """Does not consume `token`, because mail scanners open links."""
    app_link_base = get_settings().app_link_base
    if await password_reset.find_reset_user_id(database, token) is None:
        notice = Notice(
            title="This link has expired",
            message="A link works once, and only for a short while. You can ask for a new one.",
            button_label="Get a new link",
            button_url=f"{app_link_base}forgot-password",
            footnote=WRONG_DEVICE_HINT,
        )
        return HTMLResponse(notice.render_html(), 410, LANDING_PAGE_HEADERS)

    notice = Notice(
        title="Choose a new password",
        message="You'll finish in the app. Your journal stays just as you left it.",
        button_label="Open Evenday",
        button_url=f"{app_link_base}reset-password?token={token}",
        footnote=WRONG_DEVICE_HINT,
    )
    return HTMLResponse(notice.render_html(), 200, LANDING_PAGE_HEADERS)
