import asyncio
from dataclasses import replace

import pytest
from pydantic import SecretStr

from ansero.integrations.mail import create_mail_sender
from dev.fakes.mail import serve_mail
from dev.fakes.state import FakeState
from dev.processes import get_listener_url, open_listener


@pytest.fixture
def smtp_state():
    return FakeState()


@pytest.fixture
def mails(smtp_state):
    return smtp_state.captured_messages


@pytest.fixture
async def context(context, smtp_state):
    """The application's context, with SMTP_URL naming a local SMTP server."""
    listener = open_listener()
    server_task = asyncio.create_task(serve_mail(smtp_state, listener))
    smtp_url = SecretStr(get_listener_url(listener, "smtp"))
    settings = context.settings.model_copy(update={"smtp_url": smtp_url})
    yield replace(context, settings=settings, mail_sender=create_mail_sender(settings))
    server_task.cancel()
