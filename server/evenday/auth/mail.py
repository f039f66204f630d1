from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

import aiosmtplib

from evenday.auth.notice import Notice
from evenday.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20
# The RFC 5322 maximum. With the default of 78, quoted-printable encoding would split the link.
MAX_LINE_LENGTH = 998


def build_message(recipient: str, subject: str, notice: Notice) -> EmailMessage:
    settings = get_settings()
    message = EmailMessage(SMTP.clone(max_line_length=MAX_LINE_LENGTH))
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(notice.render_text())
    message.add_alternative(notice.render_html(), subtype="html")
    return message


async def send_mail(recipient: str, subject: str, notice: Notice) -> None:
    settings = get_settings()
    await aiosmtplib.send(
        build_message(recipient, subject, notice),
        recipients=[recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
