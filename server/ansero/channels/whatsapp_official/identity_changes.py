from ansero.channels.events import Customer, IdentityChanged, InboundContent
from ansero.channels.whatsapp_official.payloads import Message, SystemNotice
from ansero.core.enums import MessageType
from ansero.core.phones import format_phone


def parse_identity_change(message: Message, notice: SystemNotice) -> IdentityChanged | None:
    new_customer = _build_customer(notice.user_id, notice.phone)
    previous_user_id = notice.previous_user_id or message.user_id
    customer = _build_customer(previous_user_id, message.phone) or new_customer
    if customer is None:
        return None
    return IdentityChanged(
        external_id=message.id,
        customer=customer,
        new_customer=new_customer or customer,
        content=InboundContent(type=MessageType.TEXT, body=_format_notice(message, notice)),
        timestamp=message.timestamp,
    )


def _build_customer(user_id: str | None, phone: str | None) -> Customer | None:
    external_id = user_id or phone
    return Customer(external_id=external_id, phone=phone) if external_id else None


def _format_notice(message: Message, notice: SystemNotice) -> str:
    if notice.phone and notice.phone != message.phone:
        origin = f" from {format_phone(message.phone)}" if message.phone else ""
        return f"Changed their WhatsApp number{origin} to {format_phone(notice.phone)}"
    if notice.user_id:
        return "Changed their WhatsApp number"
    return notice.body or "Changed their WhatsApp account"
