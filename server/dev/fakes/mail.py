"""An SMTP server that keeps every message and forwards none."""

import asyncio
import socket
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.fakes.state import CapturedMessage, FakeState


class MailHandler:
    def __init__(self, state: FakeState) -> None:
        self._state = state
        # aiosmtpd looks its hooks up by the SMTP command's name.
        self.handle_DATA = self._capture_mail

    async def _capture_mail(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        mail = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = mail.get_body(["plain"])
        body = text_part.get_content() if text_part else ""
        self._state.captured_messages += [
            CapturedMessage(kind="mail", recipient=recipient, title=mail["Subject"], body=body)
            for recipient in envelope.rcpt_tos
        ]
        return "250 OK"


async def serve_mail(state: FakeState, listener: socket.socket) -> None:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailHandler(state), hostname="localhost", enable_SMTPUTF8=True), sock=listener
    )
    await server.serve_forever()
