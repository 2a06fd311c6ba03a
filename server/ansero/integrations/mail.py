from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from ansero.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


@dataclass(frozen=True, repr=False)
class SmtpMailSender:
    smtp_url: str
    sender: str
    local_hostname: str | None

    async def send_mail(self, mail: Mail) -> None:
        url = urlsplit(self.smtp_url)
        is_implicit_tls = url.scheme == "smtps"
        await aiosmtplib.send(
            self._build_message(mail),
            hostname=url.hostname,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=is_implicit_tls,
            # None upgrades only if the server offers it, which is not enough for a password.
            start_tls=True if url.password and not is_implicit_tls else None,
            local_hostname=self.local_hostname,
            timeout=SMTP_TIMEOUT_SECONDS,
        )

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self.local_hostname)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message


def create_mail_sender(settings: Settings) -> MailSender | None:
    if settings.smtp_url is None:
        return None
    hostname = urlsplit(settings.public_url).hostname
    sender = settings.mail_from or f"Ansero <no-reply@{hostname}>"
    return SmtpMailSender(settings.smtp_url.get_secret_value(), sender, hostname)
