import asyncio
import smtplib
import ssl
from contextlib import closing, suppress
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import structlog

from findline.errors import ApiError, ErrorCode
from findline.settings import SmtpSettings

logger = structlog.get_logger()

SMTP_TIMEOUT_SECONDS = 10


def build_code_message(sender: str, email: str, code: str, lifetime: timedelta) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email
    message["Subject"] = f"{code} is your Findline code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Your Findline sign-in code is {code}.\n\n"
        f"It works once, for {lifetime // timedelta(minutes=1)} minutes.\n"
        "If you did not ask for it, you can ignore this email.\n"
    )
    return message


def open_smtp_connection(settings: SmtpSettings) -> smtplib.SMTP:
    if settings.security == "tls":
        return smtplib.SMTP_SSL(
            settings.host,
            settings.port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS)


def deliver_message(settings: SmtpSettings, message: EmailMessage, recipient: str) -> None:
    with closing(open_smtp_connection(settings)) as smtp:
        if settings.security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.username:
            smtp.login(settings.username, settings.password.get_secret_value())
        smtp.send_message(message, to_addrs=[recipient])
        with suppress(OSError):  # The message is already accepted, so its code must be stored.
            smtp.quit()


async def send_code_email(
    settings: SmtpSettings, email: str, code: str, lifetime: timedelta
) -> None:
    message = build_code_message(settings.sender, email, code, lifetime)
    try:
        await asyncio.to_thread(deliver_message, settings, message, email)
    except OSError as error:  # Includes smtplib.SMTPException.
        # The exception's text can quote the recipient or the message.
        logger.error("mail_failed", error_type=type(error).__name__)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from error
