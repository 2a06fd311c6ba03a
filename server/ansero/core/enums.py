from enum import StrEnum, auto


class Role(StrEnum):
    AGENT = auto()
    SUPERVISOR = auto()
    ADMIN = auto()


class Availability(StrEnum):
    ONLINE = auto()
    AWAY = auto()


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class Channel(StrEnum):
    WHATSAPP_OFFICIAL = auto()
    WHATSAPP_DIRECT = auto()
    INSTAGRAM = auto()
    MESSENGER = auto()
    WEBCHAT = auto()


class ConnectionStatus(StrEnum):
    PENDING = auto()
    CONNECTED = auto()
    DISCONNECTED = auto()
    ERROR = auto()


class ConversationStatus(StrEnum):
    WAITING = auto()
    OPEN = auto()
    RESOLVED = auto()


class ConversationEventType(StrEnum):
    ASSIGNED = auto()
    UNASSIGNED = auto()
    TRANSFERRED = auto()
    TAGGED = auto()
    UNTAGGED = auto()
    RESOLVED = auto()
    REOPENED = auto()
    RATED = auto()


class Direction(StrEnum):
    IN = auto()
    OUT = auto()
    NOTE = auto()


class MessageType(StrEnum):
    TEXT = auto()
    IMAGE = auto()
    VIDEO = auto()
    AUDIO = auto()
    STICKER = auto()
    DOCUMENT = auto()
    TEMPLATE = auto()
    INTERACTIVE = auto()
    LOCATION = auto()
    CONTACT_CARD = auto()
    UNSUPPORTED = auto()


class MessageStatus(StrEnum):
    QUEUED = auto()
    SCHEDULED = auto()
    SENDING = auto()
    SENT = auto()
    DELIVERED = auto()
    READ = auto()
    FAILED = auto()
    RECEIVED = auto()
    CANCELLED = auto()


class FailureCode(StrEnum):
    WINDOW_CLOSED = auto()
    REJECTED = auto()
    CONNECTION_FAILED = auto()
    CHANNEL_UNAVAILABLE = auto()
    DELIVERY_UNCONFIRMED = auto()


class MediaStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class TemplateApproval(StrEnum):
    APPROVED = auto()
    PENDING = auto()
    REJECTED = auto()


class AppointmentStatus(StrEnum):
    PENDING = auto()
    CONFIRMED = auto()
    RESCHEDULED = auto()
    CANCELLED = auto()
    DONE = auto()


class NotificationKind(StrEnum):
    MESSAGE = auto()
    ASSIGNMENT = auto()
    MENTION = auto()
    TEAM_MESSAGE = auto()
    FAILED_SEND = auto()
    BROKEN_CONNECTION = auto()


class EventType(StrEnum):
    """The name of a change, in the change log, on the socket and in /sync."""

    MESSAGE_NEW = "message.new"
    MESSAGE_STATUS = "message.status"
    MESSAGE_UPDATED = "message.updated"
    CONVERSATION_UPDATED = "conversation.updated"
    CONVERSATION_EVENT = "conversation.event"
    CONNECTION_STATUS = "connection.status"
    TEAM_MESSAGE = "team.message"
    PRESENCE = "presence"
    APPOINTMENT_UPDATED = "appointment.updated"
    COMPANY_UPDATED = "company.updated"
    CONTACT_UPDATED = "contact.updated"
    DEAL_UPDATED = "deal.updated"
    NOTIFICATION_NEW = "notification.new"
    PROFESSIONAL_UPDATED = "professional.updated"
    QUEUE_UPDATED = "queue.updated"
    QUICK_REPLY_UPDATED = "quick_reply.updated"
    STAGE_UPDATED = "stage.updated"
    STICKER_UPDATED = "sticker.updated"
    TAG_UPDATED = "tag.updated"
    TEAM_READ = "team.read"
    TEMPLATE_UPDATED = "template.updated"
    USER_UPDATED = "user.updated"
