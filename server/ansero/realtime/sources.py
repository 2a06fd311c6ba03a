from ansero.features.appointments import events as appointments
from ansero.features.companies import events as companies
from ansero.features.connections import events as connections
from ansero.features.contacts import events as contacts
from ansero.features.conversations import events as conversations
from ansero.features.deals import events as deals
from ansero.features.messages import events as messages
from ansero.features.notifications import events as notifications
from ansero.features.pipeline_stages import events as pipeline_stages
from ansero.features.professionals import events as professionals
from ansero.features.queues import events as queues
from ansero.features.quick_replies import events as quick_replies
from ansero.features.stickers import events as stickers
from ansero.features.tags import events as tags
from ansero.features.team_chat import events as team_chat
from ansero.features.templates import events as templates
from ansero.features.users import events as users

EVENT_SOURCES = [
    *appointments.EVENT_SOURCES,
    *companies.EVENT_SOURCES,
    *connections.EVENT_SOURCES,
    *contacts.EVENT_SOURCES,
    *conversations.EVENT_SOURCES,
    *deals.EVENT_SOURCES,
    *messages.EVENT_SOURCES,
    *notifications.EVENT_SOURCES,
    *pipeline_stages.EVENT_SOURCES,
    *professionals.EVENT_SOURCES,
    *queues.EVENT_SOURCES,
    *quick_replies.EVENT_SOURCES,
    *stickers.EVENT_SOURCES,
    *tags.EVENT_SOURCES,
    *team_chat.EVENT_SOURCES,
    *templates.EVENT_SOURCES,
    *users.EVENT_SOURCES,
]
