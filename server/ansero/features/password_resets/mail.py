from uuid import UUID
from zoneinfo import ZoneInfo

from ansero.core.context import AppContext
from ansero.core.jobs import JobType
from ansero.core.transactions import open_transaction
from ansero.features.password_resets.links import build_link_url
from ansero.features.password_resets.rendering import render_template
from ansero.integrations.mail import Mail
from ansero.models.companies import Company
from ansero.models.users import PasswordLink, User


async def _send_link_mail(context: AppContext, link_id: UUID) -> None:
    async with open_transaction(context) as session:
        link = await session.get(PasswordLink, link_id)
        if context.mail_sender is None or link is None or link.expires_at <= context.clock():
            return
        user = await session.get_one(User, link.user_id)
        company = await session.get_one(Company, user.company_id)
    expires_at = link.expires_at.astimezone(ZoneInfo(company.timezone))
    wording = _get_wording(user, company)
    variables = {
        **wording,
        "user": user,
        "company": company,
        "url": build_link_url(context.settings, link),
        "expiry": f"{expires_at.day} {expires_at:%B at %H:%M}",
    }
    mail = Mail(
        recipient=user.email,
        subject=wording["subject"],
        text=render_template("mail.txt", **variables),
        html=render_template("mail.html", **variables),
    )
    await context.mail_sender.send_mail(mail)


def _get_wording(user: User, company: Company) -> dict[str, str]:
    if user.has_password:
        return {
            "subject": "Reset your Ansero password",
            "introduction": f"We received a request to reset the password for {user.email}.",
            "action": "Choose a new password",
            "closing": "If you didn’t ask for this, ignore it. Your password stays the same.",
        }
    return {
        "subject": f"Join {company.name} on Ansero",
        "introduction": (
            f"{company.name} answers its customers in Ansero, and your account is ready. "
            f"Choose a password, then sign in to the app as {user.email}."
        ),
        "action": "Choose your password",
        "closing": "If it has expired, ask your administrator for a new one.",
    }


SEND_LINK_MAIL = JobType("send_link_mail", _send_link_mail)
