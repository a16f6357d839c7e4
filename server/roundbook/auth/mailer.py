"""Delivers sign-in codes."""

import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Annotated, Protocol

from fastapi import Depends, Request
from tenacity import retry, retry_if_exception_type, stop_after_attempt, wait_exponential

from roundbook.auth.service import CODE_LIFETIME_MINUTES
from roundbook.settings import SmtpSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    def send_sign_in_code(self, email: str, code: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send_sign_in_code(self, email: str, code: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.sender
        message["To"] = email
        message["Subject"] = f"{code} is your Roundbook code"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.host)
        message.set_content(
            f"Your Roundbook code is {code}.\n\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you did not ask for it, you can ignore this email.\n"
        )
        try:
            self._send_message(message)
        except OSError as error:
            # The exception's text can contain the recipient.
            logger.error("Sign-in code delivery failed: %s", type(error).__name__)

    @retry(
        retry=retry_if_exception_type(OSError),
        stop=stop_after_attempt(3),
        wait=wait_exponential(),
        reraise=True,
    )
    def _send_message(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            if self.settings.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.settings.username:
                connection.login(self.settings.username, self.settings.password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.host, self.settings.port
        if self.settings.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


MailerDependency = Annotated[Mailer, Depends(get_mailer)]
