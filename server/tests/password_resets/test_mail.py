import re
from dataclasses import replace
from uuid import uuid4

import pytest
from aiosmtplib import SMTPException

from ansero.features.password_resets.service import RESET_REQUEST_LIMIT
from ansero.features.password_resets.tasks import retry_link_mails
from ansero.integrations.mail import Mail
from tests.support.accounts import PASSWORD
from tests.support.factories import create_user


class FailingMailSender:
    async def send_mail(self, mail):
        raise ConnectionRefusedError


class RecordingMailSender:
    async def send_mail(self, mail):
        self.mail = mail


async def request_reset(client, email):
    return await client.post("/auth/reset", json={"email": email})


async def test_mailed_link_works_exactly_once(client, mails, user):
    await request_reset(client, f" {user.email.upper()} ")
    [mail] = mails
    [url] = re.findall(r"https://\S+", mail.body)
    form = {"password": "battery staple", "confirmation": "battery staple"}

    responses = [await client.post(url, data=form) for _ in range(2)]

    assert (mail.recipient, mail.title) == (user.email, "Reset your Ansero password")
    assert [response.status_code for response in responses] == [200, 410]


async def test_unknown_address_gets_same_answer(client, user):
    known = await request_reset(client, user.email)
    unknown = await request_reset(client, "unknown@example.com")

    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)


async def test_disabled_user_gets_no_mail(client, mails, session, company):
    user = await create_user(session, company, active=False)

    await request_reset(client, user.email)

    assert mails == []


async def test_user_gets_three_mails_per_hour(client, mails, user, clock):
    for _ in range(5):
        await request_reset(client, user.email)
    clock.advance_time(hours=1)
    await request_reset(client, user.email)

    assert len(mails) == 4


async def test_requests_from_one_address_are_rate_limited(client):
    for _ in range(RESET_REQUEST_LIMIT.max_request_count):
        await request_reset(client, "unknown@example.com")

    assert (await request_reset(client, "unknown@example.com")).status_code == 429


async def test_worker_retries_failed_mail(app, context, client, mails, user, clock):
    app.state.context = replace(context, mail_sender=FailingMailSender())
    await request_reset(client, user.email)

    clock.advance_time(seconds=1)
    await retry_link_mails(context)

    assert [mail.recipient for mail in mails] == [user.email]


@pytest.mark.parametrize(
    ("password", "expected_subjects"), [(None, ["Join Lumen Dental on Ansero"]), (PASSWORD, [])]
)
async def test_only_user_without_password_is_invited(
    admin_client, mails, password, expected_subjects
):
    user = {"name": "Iris", "email": f"{uuid4().hex}@example.com", "role": "agent"}

    await admin_client.post("/users", json={**user, "password": password})

    assert [mail.title for mail in mails] == expected_subjects


async def test_admin_can_mail_link(admin_client, mails, user):
    response = await admin_client.post(f"/users/{user.id}/password-links", json={"is_mailed": True})

    assert response.json()["url"] in mails[0].body


async def test_name_is_escaped_in_html(app, context, client, session, company):
    sender = RecordingMailSender()
    app.state.context = replace(context, mail_sender=sender)
    user = await create_user(session, company, name="<b>João</b>")

    await request_reset(client, user.email)

    assert "&lt;b&gt;João&lt;/b&gt;" in sender.mail.html


async def test_reset_reports_missing_smtp_server(app, context, client, user):
    app.state.context = replace(context, mail_sender=None)

    assert (await request_reset(client, user.email)).json() == {"is_mail_configured": False}


async def test_mailing_link_needs_smtp_server(app, context, admin_client, user):
    app.state.context = replace(context, mail_sender=None)

    response = await admin_client.post(f"/users/{user.id}/password-links", json={"is_mailed": True})

    assert response.json()["code"] == "mail_not_configured"


async def test_smtp_password_is_not_sent_without_tls(context):
    smtp_url = context.mail_sender.smtp_url.replace("://", "://user:secret@")
    sender = replace(context.mail_sender, smtp_url=smtp_url)

    with pytest.raises(SMTPException, match="STARTTLS"):
        await sender.send_mail(Mail("ana@example.com", "Subject", "Text", "<p>Text</p>"))
